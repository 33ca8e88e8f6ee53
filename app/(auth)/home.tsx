import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeFields } from '@/components/onboarding/HomeFields';
import { Step } from '@/components/onboarding/Step';
import { homeInput } from '@/domain/accounts/signIn';
import { useSignUpStep } from '@/hooks/account/useSignUpStep';
import { findHome } from '@/lib/api/accounts';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpStep(homeInput, '/rules', findHome);
  return (
    <Step
      name="home"
      action={{ label: t('onboarding.next'), onPress: form.submit, busy: form.busy }}
    >
      <HomeFields form={form} />
    </Step>
  );
}
