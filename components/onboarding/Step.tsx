import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import type { Action } from '@/constants/ui';
import { goBack } from '@/lib/navigation';
import { hasReached, stepsFor, useSignUp, type SignUpStep } from '@/lib/stores/signUp';

interface Props extends PropsWithChildren {
  name: SignUpStep;
  action: Action & { busy?: boolean; disabled?: boolean };
}

/** One question of the sign-up, with the button that answers it. */
export function Step({ name, action, children }: Props): ReactElement {
  const { t } = useTranslation();
  const answers = useSignUp();
  if (!hasReached(name, answers)) return <Redirect href="/welcome" />;

  const steps = stepsFor(answers);
  const step = steps.indexOf(name) + 1;
  const unbrokenNumber = answers.phone.replaceAll(' ', '\u00a0');
  const title = t('onboarding.step', { step, steps: steps.length });

  return (
    <Screen title={title} onBack={goBack} footer={<Button {...action} />}>
      <ScrollBody>
        <ProgressBar label={title} value={step / steps.length} />
        <Column gap="sm">
          <Text role="heading" variant="title">
            {t(`onboarding.${name}.question`)}
          </Text>
          <Text tone="quiet">{t(`onboarding.${name}.hint`, { phone: unbrokenNumber })}</Text>
        </Column>
        {children}
      </ScrollBody>
    </Screen>
  );
}
