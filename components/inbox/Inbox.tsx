import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ThreadRows } from '@/components/chat/ThreadRows';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { ENQUIRY_STATES } from '@/domain/chat/enquiry';
import type { Group } from '@/domain/groups/group';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { inboxSource } from '@/lib/api/inbox';
import { stateOptions } from '@/lib/i18n/inbox';
import { goBack } from '@/lib/navigation';

export function Inbox({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string }>();
  const state = ENQUIRY_STATES.find((known) => known === params.tab) ?? 'open';
  const enquiries = useLiveList(inboxSource(group.id, state));

  return (
    <Screen title={t('inbox.title')} subtitle={group.name} onBack={goBack}>
      <View style={styles.tabs}>
        <Segments
          label={t('inbox.state')}
          options={stateOptions()}
          value={state}
          onChange={(tab) => router.setParams({ tab })}
        />
      </View>
      <ThreadRows
        list={enquiries}
        empty={{
          icon: 'file-tray-outline',
          title: t(`inbox.empty.${state}`),
          hint: t('inbox.emptyHint'),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
