import { fullName } from '@/domain/accounts/user';
import { requestCode } from '@/lib/api/accounts';
import { currentLanguage, i18n } from '@/lib/i18n';
import { currentAccount } from '@/lib/stores/session';
import { useSignUp } from '@/lib/stores/signUp';
import { showToast } from '@/lib/stores/toast';

import { signIn } from './session';

export function sendCode(): Promise<void> {
  const { isNew, phone, ...details } = useSignUp.getState();
  return requestCode({ ...(isNew && details), phone, language: currentLanguage() });
}

export async function proveCode(code: string): Promise<void> {
  const typed = useSignUp.getState();
  await signIn(typed.phone, code);
  useSignUp.setState(useSignUp.getInitialState());

  const { user } = currentAccount();
  const name = fullName(user);
  const isAsTyped = name === fullName(typed) && user.postalCode === typed.postalCode;
  if (typed.isNew && !isAsTyped) showToast(i18n.t('onboarding.hadAccount', { name }));
}
