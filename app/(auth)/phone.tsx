import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PhoneField } from '@/components/onboarding/PhoneField';
import { Step } from '@/components/onboarding/Step';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { phoneOnly } from '@/domain/accounts/signIn';
import { useSignUpStep } from '@/hooks/account/useSignUpStep';
import { services } from '@/lib/services';
import { sendCodeIfNeeded } from '@/lib/session/onboarding';
import { useSignUp } from '@/lib/stores/signUp';

export default function PhoneScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useSignUpStep(phoneOnly, '/code', sendCodeIfNeeded);
  const { staysSignedIn } = useSignUp();
  return (
    <Step
      name="phone"
      action={{ label: t('onboarding.phone.send'), onPress: form.submit, busy: form.busy }}
    >
      <PhoneField form={form} />
      {services().device.setStaysSignedIn && (
        <SwitchRow
          label={t('desk.stay')}
          hint={t('desk.stayHint')}
          value={staysSignedIn}
          onChange={(stays) => useSignUp.setState({ staysSignedIn: stays })}
        />
      )}
    </Step>
  );
}
