import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '@/components/privacy/ExportRow';
import { GroupsToHandOver } from '@/components/privacy/GroupsToHandOver';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { Points } from '@/components/ui/Points';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountDeletion } from '@/hooks/account/useAccountDeletion';
import { goBack } from '@/lib/navigation';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [withPosts, setWithPosts] = useState(false);
  const { run, busy } = useAccountDeletion();

  return (
    <Screen
      title={t('account.deletion.title')}
      onBack={goBack}
      footer={
        <Button
          variant="danger"
          label={t('account.deletion.button')}
          busy={busy}
          onPress={() => run(withPosts)}
        />
      }
    >
      <ScrollBody>
        <GroupsToHandOver />
        <Points
          points={[
            { icon: 'trash-outline', tone: 'danger', text: t('account.deletion.gone') },
            { icon: 'exit-outline', tone: 'warm', text: t('account.deletion.ends') },
            { icon: 'calendar-outline', tone: 'warm', text: t('account.deletion.closes') },
            { icon: 'chatbubbles-outline', tone: 'neutral', text: t('account.deletion.stays') },
          ]}
        />
        <MenuCard>
          <SwitchRow
            label={t('account.deletion.withPosts')}
            value={withPosts}
            onChange={setWithPosts}
          />
          <ExportRow />
        </MenuCard>
      </ScrollBody>
    </Screen>
  );
}
