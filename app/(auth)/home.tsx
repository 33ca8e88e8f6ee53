import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HomeFields } from '@/components/onboarding/HomeFields';
import { Step } from '@/components/onboarding/Step';
import { homeInput } from '@/domain/accounts/signIn';
import { useHomeCheck } from '@/hooks/useHomeCheck';
import { useSignUpStep } from '@/hooks/useSignUpStep';

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { candidates, check } = useHomeCheck();
  const form = useSignUpStep(homeInput, '/rules', check);
  return (
    <Step
      name="home"
      action={{ label: t('onboarding.next'), onPress: form.submit, busy: form.busy }}
    >
      <HomeFields form={form} candidates={candidates} />
    </Step>
  );
}
