import * as z from 'zod';
import { paragraphs } from '../fields';
import { termsOf } from '../searchTerms';
import { sortKey, wordPrefixes } from '../words';
import { fullName, type Profile } from './user';

export const MAX_BIO_LENGTH = 300;

/** firestore.rules enforces the same number. Removing the photo is never refused. */
export const DAILY_PHOTO_CHANGES = 20;

export const bioForm = z.object({ bio: paragraphs(MAX_BIO_LENGTH) });

/** The fields that people write themselves. */
export type ProfileChanges = Partial<Pick<Profile, 'bio' | 'photoUrl' | 'directoryOptOut'>>;

type Name = Pick<Profile, 'firstName' | 'lastName'>;

/** A name as a profile stores it: together with what Neighbours sorts and searches by. */
export function profileName({
  firstName,
  lastName,
}: Name): Name & Pick<Profile, 'sortKey' | 'searchPrefixes' | 'nameTerms'> {
  return {
    firstName,
    lastName,
    sortKey: sortKey(lastName, firstName),
    searchPrefixes: wordPrefixes(fullName({ firstName, lastName })),
    nameTerms: termsOf(fullName({ firstName, lastName })),
  };
}

/** The letter that a person is listed under. */
export function initialOf(profile: Profile): string {
  const [initial = ''] = profile.sortKey;
  return initial.toUpperCase();
}
