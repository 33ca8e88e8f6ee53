import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Step } from '@/components/onboarding/Step';
import { signUpDetails } from '@/domain/accounts/signIn';
import { useSignUpStep } from '@/hooks/account/useSignUpStep';

const names = signUpDetails.pick({ firstName: true, lastName: true });

export default function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const { control, submit, focus } = useSignUpStep(names, '/home');
  return (
    <Step name="name" action={{ label: t('onboarding.next'), onPress: submit }}>
      <FormText
        control={control}
        name="firstName"
        label={t('onboarding.name.first')}
        autoComplete="given-name"
        autoCapitalize="words"
        autoFocus
        returnKeyType="next"
        onSubmitEditing={() => focus('lastName')}
      />
      <FormText
        control={control}
        name="lastName"
        label={t('onboarding.name.last')}
        autoComplete="family-name"
        autoCapitalize="words"
        onSubmitEditing={submit}
      />
    </Step>
  );
}
