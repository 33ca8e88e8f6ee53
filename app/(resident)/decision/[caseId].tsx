import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { DecisionPage } from '@/components/moderation/DecisionPage';
import { Screen } from '@/components/ui/Screen';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { decisionSource } from '@/lib/api/moderation';
import { goBack } from '@/lib/navigation';

export default function DecisionScreen(): ReactElement {
  const { t } = useTranslation();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const { data: decision, ...loading } = useLiveDocument(decisionSource(caseId));
  if (!decision) return <PendingScreen title={t('decisions.title')} of={loading} />;

  return (
    <Screen title={t('decisions.title')} onBack={goBack}>
      <ConnectionNote of={loading} />
      <DecisionPage decision={decision} />
    </Screen>
  );
}
