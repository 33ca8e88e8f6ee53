import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Queue } from '@/components/moderation/Queue';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import { REVIEW_STATES, type ReviewState } from '@/domain/moderation/report';
import { goBack } from '@/lib/navigation';

export default function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<ReviewState>('open');
  const states = REVIEW_STATES.map((value) => ({ value, label: t(`moderation.states.${value}`) }));
  return (
    <Screen title={t('moderation.queue')} onBack={goBack}>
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
