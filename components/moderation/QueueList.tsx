import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { REVIEW_STATES, type ReviewState } from '@/domain/moderation/report';
import { Queue } from './Queue';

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

const styles = StyleSheet.create({
  states: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
