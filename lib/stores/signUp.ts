import { create } from 'zustand';

export interface SignUpAnswers {
  /** False for someone who signs in again, and gives only their number. */
  isNew: boolean;
  firstName: string;
  lastName: string;
  postalCode: string;
  municipalityId?: string | null;
  directoryOptOut: boolean;
  phone: string;
}

export interface SignUpState extends SignUpAnswers {
  /** It is accepted as the person signs in. `asGuest` once their postal code proves not served. */
  invitation: { code: string; groupName: string; asGuest?: boolean } | null;
  /** The code that was last asked for. */
  sent: { phone: string; at: number; isForSignUp: boolean; isRationed: boolean } | null;
  /** A code that was right, but led to further questions. */
  provenCode: string | null;
  /** Asked only on a device that others may use. */
  staysSignedIn: boolean;
}

/** What has been answered so far, so that going back a step loses nothing. */
export const useSignUp = create<SignUpState>(() => ({
  isNew: true,
  firstName: '',
  lastName: '',
  postalCode: '',
  municipalityId: null,
  directoryOptOut: false,
  phone: '',
  invitation: null,
  sent: null,
  provenCode: null,
  staysSignedIn: false,
}));

export type SignUpStep = 'name' | 'home' | 'rules' | 'phone' | 'code';

export function stepsFor({ isNew, provenCode }: SignUpState): SignUpStep[] {
  if (!isNew) return ['phone', 'code'];
  return provenCode ? ['name', 'home', 'rules'] : ['name', 'home', 'rules', 'phone', 'code'];
}

/** A link can name a step whose earlier questions were never asked. */
export function hasReached(step: SignUpStep, state: SignUpState): boolean {
  const { lastName: name, postalCode: home, phone } = state;
  const typedAt: Partial<Record<SignUpStep, string>> = { name, home, phone };
  return stepsFor(state).find((one) => one === step || typedAt[one] === '') === step;
}
