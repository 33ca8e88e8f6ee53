import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '@/components/onboarding/PhoneField';
import { Step } from '@/components/onboarding/Step';
import { phoneOnly } from '@/domain/accounts/signIn';
import { useSignUpStep } from '@/hooks/account/useSignUpStep';
import { sendCodeIfNeeded } from '@/lib/session/onboarding';

export default function PhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpStep(phoneOnly, '/code', sendCodeIfNeeded);
  return (
    <Step
      name="phone"
      action={{ label: t('onboarding.phone.send'), onPress: form.submit, busy: form.busy }}
    >
      <PhoneField form={form} />
    </Step>
  );
}
