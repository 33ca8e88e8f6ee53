import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import type { Transaction } from '../core/transaction';
import { pictures, removeFromStore } from '../pictures/pictures';
import type { Stage } from './stage';

const AT_A_TIME = 5;

/** Where a picture can show: the collection, the field, and whether that is a list. */
const PLACES = [
  ['posts', 'imageUrls', true],
  ['reports', 'evidence.imageUrls', true],
  ['messages', 'imageUrl', false],
  ['posts', 'authorGroup.portraitImageUrl', false],
  ['groups', 'portraitImageUrl', false],
] as const;

async function takeDown(tx: Transaction, url: string): Promise<void> {
  for (const [name, field, isList] of PLACES) {
    const showing = getFirestore()
      .collection(name)
      .where(field, isList ? 'array-contains' : '==', url);
    const without = { [field]: isList ? FieldValue.arrayRemove(url) : null };
    (await tx.query(showing)).forEach(({ ref }) => tx.update(ref, without));
  }
}

/** Removes the person's own pictures, also from what someone else wrote, and nobody else's. */
export const erasePictures: Stage = async ({ userId, photoUrl }, context) => {
  const noted = await context.tx.query(pictures().where('ownerId', '==', userId).limit(AT_A_TIME));
  const urls = noted.map((picture) => picture.data().url);
  const isOwnPhoto = photoUrl && context.services.media?.ownerOf(photoUrl) === userId;
  if (noted.length === 0 && isOwnPhoto) urls.push(photoUrl);
  await Promise.all(
    urls.map((url) => takeDown(context.tx, url).then(() => removeFromStore(url, context))),
  );
  return noted.length > 0;
};
