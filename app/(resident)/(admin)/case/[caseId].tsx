import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { CaseFile } from '@/components/moderation/CaseFile';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { caseSource } from '@/lib/api/moderation';
import { goBack } from '@/lib/navigation';

export default function CaseScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { caseId } = useLocalSearchParams<{ caseId: string }>();
  const { data, ...loading } = useLiveDocument(caseSource(caseId));
  const title = t('moderation.review');
  if (!data) return <PendingScreen title={title} of={loading} />;
  if (data.authorUserId !== user.id) return <CaseFile of={data} />;
  return (
    <Screen title={title} onBack={goBack}>
      <EmptyState icon="shield-outline" title={t('refusals.ownCase')} />
    </Screen>
  );
}
