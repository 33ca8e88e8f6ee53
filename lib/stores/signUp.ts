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
