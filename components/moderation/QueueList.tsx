import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { REVIEW_STATES, type ReviewState } from '@/domain/moderation/report';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { queueSource } from '@/lib/api/moderation';
import { CaseRow } from './CaseRow';

export function QueueList({ onBack }: { onBack?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<ReviewState>('open');
  const states = REVIEW_STATES.map((value) => ({ value, label: t(`moderation.states.${value}`) }));
  return (
    <Screen title={t('moderation.queue')} onBack={onBack}>
      <View style={styles.states}>
        <Segments
          label={t('moderation.queue')}
          options={states}
          value={state}
          onChange={setState}
        />
      </View>
      <Queue key={state} state={state} />
    </Screen>
  );
}

function Queue({ state }: { state: ReviewState }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <LiveRows
      list={useLiveList(queueSource(user, state))}
      renderRow={(row) => <CaseRow of={row} />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: t(`moderation.empty.${state}`),
        hint: t('moderation.emptyHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  states: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
