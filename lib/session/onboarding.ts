import { router, type Href } from 'expo-router';
import {
  checkGuestPostalCode,
  SMS_CODE,
  type HomeInput,
  type SignInRequest,
  type SignUpDetails,
} from '@/domain/accounts/signIn';
import { FIRST_SESSION } from '@/domain/accounts/sessions';
import { fullName } from '@/domain/accounts/user';
import { MINUTE } from '@/domain/durations';
import { invitationLink, isDeadInvitation } from '@/domain/groups/invitation';
import { isRefusal, Refusal, type RefusalCode } from '@/domain/refusal';
import { chooseHome } from '@/domain/regions';
import { municipalitiesWith, requestCode } from '@/lib/api/accounts';
import { currentLanguage, i18n } from '@/lib/i18n';
import { services } from '@/lib/services';
import { confirm } from '@/lib/stores/dialog';
import { currentAccount } from '@/lib/stores/session';
import { useSignUp, type SignUpState } from '@/lib/stores/signUp';
import { showToast } from '@/lib/stores/toast';
import { signIn } from './session';
import { noteLink } from './waitingLink';

const TIME_TO_TYPE_A_CODE = 2 * MINUTE;

/** Where a right code leads if the server wants to know more. */
const FURTHER_QUESTIONS: Partial<Record<RefusalCode, Href>> = {
  numberTaken: '/taken',
  answersNeeded: '/owner',
};

type Replies = Pick<SignInRequest, 'answers' | 'takeOver'>;

function signUpDetails(): SignUpDetails | null {
  const { isNew, invitation, firstName, lastName, postalCode, municipalityId, directoryOptOut } =
    useSignUp.getState();
  const details = { firstName, lastName, postalCode, municipalityId, directoryOptOut };
  return isNew ? { ...details, invitation: invitation?.code, language: currentLanguage() } : null;
}

function startOverAt(screen: Href): void {
  router.dismissTo('/welcome');
  router.navigate(screen);
}

export function beginWithInvitation(invitation: SignUpState['invitation'], isNew: boolean): void {
  useSignUp.setState({ invitation, isNew, provenCode: null });
  router.dismissTo(isNew ? '/name' : '/phone');
}

/** With an invitation, any postal code will do. The question catches a resident's typing error. */
export async function checkHome(home: HomeInput): Promise<void> {
  const { invitation } = useSignUp.getState();
  const candidates = await municipalitiesWith(home.postalCode);
  const asGuest = invitation !== null && candidates.length === 0;
  useSignUp.setState({ invitation: invitation && { ...invitation, asGuest } });
  if (asGuest) {
    checkGuestPostalCode(home.postalCode);
    const agrees = await confirm({
      title: i18n.t('guests.joinQuestion'),
      message: i18n.t('guests.joinHint', {
        postalCode: home.postalCode,
        name: invitation.groupName,
      }),
      confirmLabel: i18n.t('guests.join'),
    });
    if (agrees) return;
  }
  chooseHome(candidates, home.municipalityId);
}

/** The person is told, and their next try goes on without the invitation. */
function dropDeadInvitation(error: unknown): never {
  if (isDeadInvitation(error)) useSignUp.setState({ invitation: null });
  throw error;
}

export async function sendCode(): Promise<void> {
  const { phone, isNew, invitation } = useSignUp.getState();
  const { isRationed } = await requestCode({
    ...signUpDetails(),
    phone,
    invitation: invitation?.code,
    language: currentLanguage(),
  }).catch(dropDeadInvitation);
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
  const { phone, invitation, staysSignedIn } = useSignUp.getState();
  const isTemporary = services().device.setStaysSignedIn !== undefined && !staysSignedIn;
  if (invitation) noteLink(invitationLink(invitation.code));
  try {
    await signIn(phone, code, { signUp, isTemporary, ...replies }).catch(dropDeadInvitation);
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
