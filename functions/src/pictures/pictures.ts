import type { DocumentReference } from 'firebase-admin/firestore';
import { withDeadline } from '@/domain/durations';
import { SERVICE_DEADLINES } from '@/domain/services';
import { refuseUnless } from '@/domain/refusal';
import type { ResidentContext } from '../core/callable';
import { collection } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { digest } from '../core/secrets';
import type { Transaction } from '../core/transaction';
import { isInUse } from './usages';

interface Picture {
  url: string;
  ownerId: string;
  /** From its upload until a post, message or portrait takes it. */
  neverAttached?: true;
}

/** A media store cannot list a person's files, so the server notes each one. */
export const pictures = collection<Picture>('pictures');

export function pictureRef(url: string): DocumentReference<Picture> {
  return pictures().doc(digest(url));
}

export function notePicture(tx: Transaction, url: string, ownerId: string): void {
  tx.set(pictureRef(url), { url, ownerId });
}

/** Records added pictures, refusing any that the caller did not upload, and discards removed ones. */
export function swapPictures(
  tx: Transaction,
  { before, after }: { before: string[]; after: string[] },
  { user, services }: ResidentContext,
): void {
  for (const url of after.filter((one) => !before.includes(one))) {
    refuseUnless(services.media?.ownerOf(url) === user.id, 'foreignPicture');
    notePicture(tx, url, user.id);
  }
  const dropped = before.filter((url) => !after.includes(url));
  discardPictures(tx, dropped);
}

/**
 * Removes pictures from the store once the transaction has committed, unless they still show.
 * Each has a job of its own, so that one which the store refuses holds up no other.
 */
export function discardPictures(tx: Transaction, urls: string[]): void {
  for (const url of urls) {
    if (tx.isFirst(`${removePicture.name}/${url}`)) enqueue(tx, removePicture, { url });
  }
}

export const removePicture: JobKind<{ url: string }> = {
  name: 'removePicture',
  async step({ url }, { tx, services: { media } }) {
    if (await isInUse(url)) return null;
    if (media) await withDeadline(media.remove(url), SERVICE_DEADLINES.media);
    tx.delete(pictureRef(url));
    return null;
  },
};
