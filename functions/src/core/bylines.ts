import {
  FieldValue,
  type Query,
  type QueryDocumentSnapshot,
  type UpdateData,
} from 'firebase-admin/firestore';
import { fullName } from '@/domain/accounts/user';
import { FORMER_MEMBER, type Byline } from '@/domain/byline';
import { collection, profiles } from './collections';
import type { ServerServices } from './services';
import type { Transaction } from './transaction';

/** A kind of document that carries copies of people's names and photos. */
export interface Stamps<Data> {
  naming(userId: string): Query<Data>;
  restamp(tx: Transaction, doc: QueryDocumentSnapshot<Data>, userId: string, byline: Byline): void;
}

/** What replaces a stored byline, a guest's label included. */
export function bylineUpdate(byline: Partial<Byline>): UpdateData<Byline> {
  return { authorIsGuest: FieldValue.delete(), ...byline };
}

export function bylinesIn(
  collectionName: string,
  stampOf = (byline: Byline): Partial<Byline> => byline,
): Stamps<Byline> {
  return {
    naming: (userId) => collection<Byline>(collectionName)().where('authorUserId', '==', userId),
    restamp: (tx, { ref }, _, byline) => tx.update(ref, bylineUpdate(stampOf(byline))),
  };
}

/** The person as they appear on what they write. */
export async function readByline(
  userId: string,
  { media }: Pick<ServerServices, 'media'>,
): Promise<Byline> {
  const profile = (await profiles().doc(userId).get()).data();
  if (!profile) return FORMER_MEMBER;
  // People write their own profile, and rules cannot tell whose picture a URL is.
  const isOwnPhoto = profile.photoUrl !== null && media?.ownerOf(profile.photoUrl) === userId;
  return {
    authorUserId: userId,
    authorName: fullName(profile),
    authorPhotoUrl: isOwnPhoto ? profile.photoUrl : null,
    ...(profile.municipalityId === null && { authorIsGuest: true }),
  };
}
