import { requestCode } from '@/lib/api/accounts';
import { currentLanguage } from '@/lib/i18n';
import { useSignUp } from '@/lib/stores/signUp';

import { signIn } from './session';

export function sendCode(): Promise<void> {
  const { isNew, phone, ...details } = useSignUp.getState();
  return requestCode({ ...(isNew && details), phone, language: currentLanguage() });
}

export async function proveCode(code: string): Promise<void> {
  await signIn(useSignUp.getState().phone, code);
  useSignUp.setState(useSignUp.getInitialState());
}
