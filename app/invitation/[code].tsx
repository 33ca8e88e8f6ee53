import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InvitationPage } from '@/components/invitations/InvitationPage';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { isDeadInvitation } from '@/domain/groups/invitation';
import { isRefusal, Refusal } from '@/domain/refusal';
import { useRequest } from '@/hooks/lists/useRequest';
import { previewInvitation } from '@/lib/api/invitations';
import { refusalText } from '@/lib/failures';
import { goBack } from '@/lib/navigation';

/** Such a refusal is the answer. Any other failure is worth a retry. */
function reasonIn(error: unknown): Refusal {
  if (isDeadInvitation(error) || isRefusal(error, 'tooOften')) return error;
  throw error;
}

export default function InvitationScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const ask = useCallback(() => previewInvitation(code).catch(reasonIn), [code]);
  const { data: answer, ...loading } = useRequest(ask);
  const title = t('invitations.title');
  if (!answer) return <PendingScreen title={title} of={loading} />;

  if (answer instanceof Refusal) {
    const retype = {
      label: t('invitations.enterAnother'),
      onPress: () => router.replace('/invitation'),
    };
    return (
      <Screen title={title} onBack={goBack}>
        <ScrollBody>
          <EmptyState
            icon="mail-outline"
            title={t('invitations.dead')}
            hint={refusalText(answer.code)}
            action={retype}
          />
        </ScrollBody>
      </Screen>
    );
  }
  return <InvitationPage code={code} group={answer} />;
}
