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

/** What has been answered so far, so that going back a step loses nothing. */
export const useSignUp = create<SignUpAnswers>(() => ({
  isNew: true,
  firstName: '',
  lastName: '',
  postalCode: '',
  municipalityId: null,
  directoryOptOut: false,
  phone: '',
}));

export type SignUpStep = 'name' | 'home' | 'rules' | 'phone' | 'code';

export function stepsFor({ isNew }: SignUpAnswers): SignUpStep[] {
  return isNew ? ['name', 'home', 'rules', 'phone', 'code'] : ['phone', 'code'];
}

/** A link can name a step whose earlier questions were never asked. */
export function hasReached(step: SignUpStep, answers: SignUpAnswers): boolean {
  const { lastName: name, postalCode: home, phone } = answers;
  const typedAt: Partial<Record<SignUpStep, string>> = { name, home, phone };
  return stepsFor(answers).find((one) => one === step || typedAt[one] === '') === step;
}
