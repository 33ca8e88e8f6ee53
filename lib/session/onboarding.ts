import { router, type Href } from 'expo-router';
import { SMS_CODE, type SignInRequest, type SignUpDetails } from '@/domain/accounts/signIn';
import { FIRST_SESSION } from '@/domain/accounts/sessions';
import { fullName } from '@/domain/accounts/user';
import { MINUTE } from '@/domain/durations';
import { isRefusal, Refusal, type RefusalCode } from '@/domain/refusal';
import { requestCode } from '@/lib/api/accounts';
import { currentLanguage, i18n } from '@/lib/i18n';
import { currentAccount } from '@/lib/stores/session';
import { useSignUp } from '@/lib/stores/signUp';
import { showToast } from '@/lib/stores/toast';
import { signIn } from './session';

const TIME_TO_TYPE_A_CODE = 2 * MINUTE;

/** Where a right code leads if the server wants to know more. */
const FURTHER_QUESTIONS: Partial<Record<RefusalCode, Href>> = {
  numberTaken: '/taken',
  answersNeeded: '/owner',
};

type Replies = Pick<SignInRequest, 'answers' | 'takeOver'>;

function signUpDetails(): SignUpDetails | null {
  const { isNew, phone, sent, provenCode, ...details } = useSignUp.getState();
  return isNew ? { ...details, language: currentLanguage() } : null;
}

function startOverAt(screen: Href): void {
  router.dismissTo('/welcome');
  router.navigate(screen);
}

export async function sendCode(): Promise<void> {
  const { phone, isNew } = useSignUp.getState();
  const { isRationed } = await requestCode({
    ...signUpDetails(),
    phone,
    language: currentLanguage(),
  });
  useSignUp.setState({ sent: { phone, at: Date.now(), isForSignUp: isNew, isRationed } });
}

/** Someone who turned back from "I already have an account" has a code already. */
export async function sendCodeIfNeeded(): Promise<void> {
  const { phone, isNew, sent } = useSignUp.getState();
  const hasCode =
    sent?.phone === phone && Date.now() + TIME_TO_TYPE_A_CODE < sent.at + SMS_CODE.lifetime;
  if (!isNew || !hasCode || sent.isForSignUp) return sendCode();
  useSignUp.setState({ sent: { ...sent, isForSignUp: true } });
}

/** Signs in or up, or opens the question that the server has. */
export async function proveCode(code: string, replies: Replies = {}): Promise<void> {
  const signUp = signUpDetails();
  try {
    await signIn(useSignUp.getState().phone, code, { signUp, ...replies });
  } catch (error) {
    const question = error instanceof Refusal && FURTHER_QUESTIONS[error.code];
    if (!question) throw error;
    startOverAt(question);
    return useSignUp.setState({ provenCode: code });
  }
  useSignUp.setState(useSignUp.getInitialState());

  const { user, sessionId } = currentAccount();
  if (signUp && sessionId !== FIRST_SESSION)
    showToast(i18n.t('onboarding.hadAccount', { name: fullName(user) }));
}

/** Goes on with the code that was right before. If that has run out, a new one is asked for. */
export async function replyWithProvenCode(replies?: Replies): Promise<void> {
  await proveCode(useSignUp.getState().provenCode ?? '', replies).catch((error: unknown) => {
    if (!isRefusal(error, 'codeExpired', 'codeWrong')) throw error;
    useSignUp.setState({ provenCode: null, sent: null });
    startOverAt('/phone');
    throw new Refusal('codeExpired');
  });
}

export function signUpWithProvenCode(provenCode: string | null): void {
  startOverAt('/name');
  useSignUp.setState({ isNew: true, provenCode });
}
