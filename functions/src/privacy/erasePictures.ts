import { pictures, removeFromStore } from '../pictures/pictures';
import { detachPicture } from '../pictures/usages';
import type { Stage } from './stage';

const AT_A_TIME = 5;

/** Removes the person's own pictures, also from what someone else wrote, and nobody else's. */
export const erasePictures: Stage = async ({ userId, photoUrl }, context) => {
  const noted = await context.tx.query(pictures().where('ownerId', '==', userId).limit(AT_A_TIME));
  const urls = noted.map((picture) => picture.data().url);
  const isOwnPhoto = photoUrl && context.services.media?.ownerOf(photoUrl) === userId;
  if (noted.length === 0 && isOwnPhoto) urls.push(photoUrl);
  await Promise.all(
    urls.map((url) => detachPicture(context.tx, url).then(() => removeFromStore(url, context))),
  );
  return noted.length > 0;
};
