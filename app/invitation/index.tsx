import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { codeInput, invitationLink, isDeadInvitation } from '@/domain/groups/invitation';
import { Refusal } from '@/domain/refusal';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { previewInvitation } from '@/lib/api/invitations';
import { goBack } from '@/lib/navigation';

async function open({ code }: { code: string }): Promise<void> {
  await previewInvitation(code).catch((error: unknown) => {
    throw isDeadInvitation(error) ? new Refusal(error.code, { field: 'code' }) : error;
  });
  router.replace(invitationLink(code));
}

export default function InvitationCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useServerForm(codeInput, { code: '' }, open);
  return (
    <Screen
      title={t('invitations.title')}
      onBack={goBack}
      footer={<Button label={t('onboarding.next')} busy={busy} onPress={submit} />}
    >
      <ScrollBody>
        <Text tone="quiet">{t('invitations.codeHint')}</Text>
        <FormText
          control={control}
          name="code"
          label={t('invitations.code')}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus
          onSubmitEditing={submit}
        />
      </ScrollBody>
    </Screen>
  );
}
