/** The system may end the app while its owner reads the SMS, so a sign-up is kept from then on. */
import { DAY } from '@/domain/durations';
import type { Language } from '@/domain/language';
import { inBackground } from '@/lib/failures';
import { currentLanguage, showLanguage } from '@/lib/i18n';
import { openLink } from '@/lib/navigation';
import { services } from '@/lib/services';
import { useSignUp, type SignUpState } from '@/lib/stores/signUp';
import { readIfCurrent, writeStored } from '@/lib/sync/storedJson';

const FILE = 'signUp.json';
const KEPT_FOR = DAY;

let interruptedAt = '';

function save(state: SignUpState): void {
  inBackground(
    state.sent
      ? writeStored(FILE, { state, language: currentLanguage() })
      : services().device.files.remove(FILE),
  );
}

function screenFor({ isNew, phone, sent, provenCode }: SignUpState): string {
  if (provenCode) return isNew ? '/name' : '/owner';
  return sent?.phone === phone ? '/code' : '/phone';
}

export function restoreSignUp(): void {
  const saved = readIfCurrent<{ state: SignUpState; language: Language }>(FILE);
  if (saved && Date.now() - (saved.state.sent?.at ?? 0) < KEPT_FOR) {
    useSignUp.setState(saved.state);
    showLanguage(saved.language);
    interruptedAt = screenFor(saved.state);
  } else if (saved) save(useSignUp.getState());
  useSignUp.subscribe(save);
}

export function openInterruptedStep(): void {
  if (interruptedAt) openLink(interruptedAt);
  interruptedAt = '';
}
