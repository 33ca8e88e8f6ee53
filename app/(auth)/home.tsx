import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EnterCodeButton } from '@/components/invitations/EnterCodeButton';
import { HomeFields } from '@/components/onboarding/HomeFields';
import { Step } from '@/components/onboarding/Step';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { homeInput } from '@/domain/accounts/signIn';
import { useSignUpStep } from '@/hooks/account/useSignUpStep';
import { useField } from '@/hooks/forms/useField';
import { checkHome } from '@/lib/session/onboarding';
import { useSignUp } from '@/lib/stores/signUp';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpStep(homeInput, '/rules', checkHome);
  const { error } = useField(form.control, 'postalCode');
  const isInvited = useSignUp(({ invitation }) => invitation !== null);
  return (
    <Step
      name="home"
      action={{ label: t('onboarding.next'), onPress: form.submit, busy: form.busy }}
    >
      <HomeFields form={form} />
      {!!error && !isInvited && (
        <Card>
          <Text variant="small">{t('guests.invitationHint')}</Text>
          <EnterCodeButton />
        </Card>
      )}
    </Step>
  );
}
