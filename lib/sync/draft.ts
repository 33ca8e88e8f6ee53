import { Refusal, type RefusalCode } from '@/domain/refusal';
import { UPLOAD_LIMITS } from '@/domain/uploads';
import { uploadPicture } from '@/lib/api/uploads';
import { newId } from '@/lib/ids';
import { services } from '@/lib/services';
import { currentAccount } from '@/lib/stores/session';

import { accountFolder } from './storedJson';

/** On the device, in the media store, or both. */
export type DraftPicture = ({ path: string; url: string | null } | { path: null; url: string }) & {
  /** Until when `url` can be relied on, if the server would sweep it as never attached. */
  reusableUntil?: number;
};

export interface Writing<Content> {
  /** Becomes the id of the post, comment or message. */
  id: string;
  content: Content;
  pictures: DraftPicture[];
}

export interface Draft<Content> extends Writing<Content> {
  /** Only what its author submitted, and the server has not refused, is sent. */
  state: 'unfinished' | 'waiting' | 'refused';
  /** The same for every try of one submission. */
  sendId: string;
  /** Why it was refused, or `uploadFailed` while it waits for the media store. */
  refusal: RefusalCode | null;
  savedAt: number;
}

export function picturesFolder(userId: string, draftId: string): string {
  return `${accountFolder(userId)}/drafts/${draftId}`;
}

function newPicturePath(draftId: string): string {
  return `${picturesFolder(currentAccount().user.id, draftId)}/${newId()}.jpg`;
}

export async function downloadPicture(draftId: string, url: string): Promise<DraftPicture> {
  const path = newPicturePath(draftId);
  const { files } = services().device;
  await files.downloadPicture(url, path).catch(() => {
    throw new Refusal('offline');
  });
  return { path, url: null };
}

/** Copies a picked picture out of the temporary folder, which the system may empty at any time. */
export async function keepPicture(draftId: string, temporaryUri: string): Promise<DraftPicture> {
  const path = newPicturePath(draftId);
  await services().device.files.keepPicture(temporaryUri, path).catch(refuseAsStorageFull);
  return { path, url: null };
}

/** The picture with its URL in the media store. It is uploaded unless an earlier try has done so. */
export async function uploaded(
  picture: DraftPicture,
  ownerId: string,
): Promise<DraftPicture & { url: string }> {
  const { url, reusableUntil = Infinity } = picture;
  if (url && Date.now() < reusableUntil) return { ...picture, url };
  const newUrl = await uploadPicture(pictureUri(picture), ownerId);
  return { ...picture, url: newUrl, reusableUntil: Date.now() + UPLOAD_LIMITS.reusedFor };
}

export function refuseAsStorageFull(): never {
  throw new Refusal('storageFull');
}

export function pictureUri(picture: DraftPicture): string {
  return picture.path === null ? picture.url : services().device.files.uriOf(picture.path);
}
