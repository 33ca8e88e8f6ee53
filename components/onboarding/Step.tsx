import { Redirect, router } from 'expo-router';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Action } from '@/constants/ui';
import { hasReached, stepsFor, useSignUp, type SignUpStep } from '@/lib/stores/signUp';
import { Question } from './Question';

interface Props extends PropsWithChildren {
  name: SignUpStep;
  action: Action & { busy?: boolean; disabled?: boolean };
}

/** One question of the sign-up, with the button that answers it. */
export function Step({ name, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  // As when the step opened: a right code can change the steps while this one is still leaving.
  const [answers] = useState(useSignUp.getState);
  if (!hasReached(name, answers)) return <Redirect href="/welcome" />;

  const steps = stepsFor(answers);
  const step = steps.indexOf(name) + 1;
  // By name, because a sign-up that goes on after a restart has no earlier screens behind it.
  const goBack = (): void => router.dismissTo(`/${steps[step - 2] ?? 'welcome'}`);
  const title = t('onboarding.step', { step, steps: steps.length });

  return (
    <Screen
      title={title}
      subtitle={answers.invitation?.groupName}
      onBack={goBack}
      footer={<Button {...action} />}
    >
      <ScrollBody>
        <ProgressBar label={title} value={step / steps.length} />
        <Question name={name} />
        {children}
      </ScrollBody>
    </Screen>
  );
}
