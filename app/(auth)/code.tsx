import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '@/components/onboarding/CodeEntry';
import { Step } from '@/components/onboarding/Step';
import { useSmsCode } from '@/hooks/account/useSmsCode';
import { proveCode, sendCode, signUpWithProvenCode } from '@/lib/session/onboarding';
import { useSignUp } from '@/lib/stores/signUp';

export default function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const entry = useSmsCode(proveCode);
  const isRationed = useSignUp(({ sent }) => sent?.isRationed ?? false);
  const action =
    entry.refusal?.code === 'notRegistered'
      ? { label: t('onboarding.join'), onPress: () => signUpWithProvenCode(entry.code) }
      : { label: t('onboarding.code.confirm'), ...entry.confirm };
  return (
    <Step name="code" action={action}>
      <CodeEntry entry={entry} resend={sendCode} isRationed={isRationed} />
    </Step>
  );
}
