import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { Step } from '@/components/onboarding/Step';
import { phoneOnly } from '@/domain/accounts/signIn';
import { useSignUpStep } from '@/hooks/useSignUpStep';
import { sendCode } from '@/lib/session/onboarding';

export default function PhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useSignUpStep(phoneOnly, '/code', sendCode);
  return (
    <Step name="phone" action={{ label: t('onboarding.phone.send'), onPress: submit, busy }}>
      <FormText
        control={control}
        name="phone"
        label={t('onboarding.phone.label')}
        hint={t('onboarding.phone.example')}
        autoComplete="tel"
        inputMode="tel"
        autoFocus
        onSubmitEditing={submit}
      />
    </Step>
  );
}
