import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnterCodeButton } from '@/components/invitations/EnterCodeButton';
import { TabScreen } from '@/components/navigation/TabScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** In place of a tab, for a guest who has nothing to read and nobody to write to. */
export function NoGroupsTab({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={title}>
      <ScrollBody>
        <EmptyState
          icon="people-outline"
          title={t('guests.noGroups')}
          hint={t('guests.noGroupsHint')}
        />
        <EnterCodeButton />
      </ScrollBody>
    </TabScreen>
  );
}
