import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { BlockedRow } from '@/components/settings/BlockedRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { blocksSource } from '@/lib/api/blocks';
import { goBack } from '@/lib/navigation';

export default function BlockedPeopleScreen(): ReactElement {
  const { t } = useTranslation();
  const blocks = useLiveList(blocksSource(useAccount().user.id));
  return (
    <Screen title={t('settings.blocked.title')} onBack={goBack}>
      <LiveRows
        list={blocks}
        skeleton="row"
        renderRow={({ id }) => <BlockedRow blockedId={id} />}
        empty={{
          icon: 'happy-outline',
          title: t('settings.blocked.empty'),
          hint: t('settings.blocked.emptyHint'),
        }}
      />
    </Screen>
  );
}
