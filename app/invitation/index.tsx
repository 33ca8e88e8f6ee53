import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import type { FoundInvitation } from '@/components/invitations/AcceptButtons';
import { InvitationPage } from '@/components/invitations/InvitationPage';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { codeInput, isDeadInvitation } from '@/domain/groups/invitation';
import { Refusal } from '@/domain/refusal';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { previewInvitation } from '@/lib/api/invitations';
import { goBack } from '@/lib/navigation';

function blameCode(error: unknown): never {
  throw isDeadInvitation(error) ? new Refusal(error.code, { field: 'code' }) : error;
}

export default function InvitationCodeScreen(): ReactElement {
  const { t } = useTranslation();
  const [found, setFound] = useState<FoundInvitation>();
  const { control, submit, busy } = useServerForm(codeInput, { code: '' }, async ({ code }) =>
    setFound({ code, group: await previewInvitation(code).catch(blameCode) }),
  );
  if (found) return <InvitationPage {...found} />;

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
