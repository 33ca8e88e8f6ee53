import { discardPictures, pictures } from '../pictures/pictures';
import { detachPicture } from '../pictures/usages';
import type { Stage } from './stage';

/** Few, since one picture may show on every date of a series. */
const AT_A_TIME = 5;

/** Takes the person's own pictures off, also what someone else wrote, without waiting for the store. */
export const erasePictures: Stage = async ({ userId, photoUrl }, { tx, services }) => {
  const noted = await tx.query(pictures().where('ownerId', '==', userId).limit(AT_A_TIME));
  noted.forEach(({ ref }) => tx.delete(ref));
  const urls = noted.map((picture) => picture.data().url);
  const isOwnPhoto = photoUrl && services.media?.ownerOf(photoUrl) === userId;
  if (noted.length === 0 && isOwnPhoto) urls.push(photoUrl);
  await Promise.all(urls.map((url) => detachPicture(tx, url)));
  discardPictures(tx, urls);
  return noted.length > 0;
};
