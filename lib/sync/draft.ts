import {
  DOCUMENT_LIMITS,
  isPdf,
  MAX_DOCUMENT_BYTES,
  PDF_HEADER_BYTES,
  type PostDocument,
} from '@/domain/documents';
import { Refusal, refuseUnless, type RefusalCode } from '@/domain/refusal';
import { shortened, tidyLine } from '@/domain/text';
import { UPLOAD_LIMITS } from '@/domain/uploads';
import { uploadPdf, uploadPicture } from '@/lib/api/uploads';
import { newId } from '@/lib/ids';
import { services } from '@/lib/services';
import { currentAccount } from '@/lib/stores/session';

import { accountFolder } from './storedJson';

/** On the device, in the media store, or both. */
export type DraftPicture = ({ path: string; url: string | null } | { path: null; url: string }) & {
  /** Until when `url` can be relied on, if the server would sweep it as never attached. */
  reusableUntil?: number;
};

export interface NamedFile {
  uri: string;
  name: string;
}

export type DraftDocument = DraftPicture & Omit<PostDocument, 'url'>;

export interface Writing<Content> {
  /** Becomes the id of the post, comment or message. */
  id: string;
  content: Content;
  pictures: DraftPicture[];
  documents?: DraftDocument[];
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

function newPath(draftId: string, extension: 'jpg' | 'pdf'): string {
  return `${picturesFolder(currentAccount().user.id, draftId)}/${newId()}.${extension}`;
}

export async function downloadFile(
  draftId: string,
  url: string,
  extension: 'jpg' | 'pdf',
): Promise<DraftPicture> {
  const path = newPath(draftId, extension);
  const { files } = services().device;
  await files.downloadPicture(url, path).catch(() => {
    throw new Refusal('offline');
  });
  return { path, url: null };
}

/** Copies a picked picture out of the temporary folder, which the system may empty at any time. */
export async function keepPicture(draftId: string, temporaryUri: string): Promise<DraftPicture> {
  const path = newPath(draftId, 'jpg');
  await services().device.files.keepPicture(temporaryUri, path).catch(refuseAsStorageFull);
  return { path, url: null };
}

/** The same for a PDF. Any other file is refused. */
export async function keepDocument(
  draftId: string,
  { uri, name }: NamedFile,
): Promise<DraftDocument> {
  const { files, peekFile } = services().device;
  const { start, size } = await peekFile(uri, PDF_HEADER_BYTES);
  refuseUnless(isPdf(start), 'notAPdf');
  refuseUnless(size <= MAX_DOCUMENT_BYTES, 'pdfTooLarge');
  const path = newPath(draftId, 'pdf');
  await files.keepPicture(uri, path).catch(refuseAsStorageFull);
  return { path, url: null, name: shortened(tidyLine(name), DOCUMENT_LIMITS.name), size };
}

/** The file with its URL in the media store. It is uploaded unless an earlier try has done so. */
export async function uploaded<File extends DraftPicture>(
  file: File,
  ownerId: string,
): Promise<File & { url: string }> {
  const { url, reusableUntil = Infinity } = file;
  if (url && Date.now() < reusableUntil) return { ...file, url };
  const upload = file.path?.endsWith('.pdf') ? uploadPdf : uploadPicture;
  const newUrl = await upload(pictureUri(file), ownerId);
  const renewed: File = { ...file, reusableUntil: Date.now() + UPLOAD_LIMITS.reusedFor };
  return { ...renewed, url: newUrl };
}

export function refuseAsStorageFull(): never {
  throw new Refusal('storageFull');
}

export function pictureUri(picture: DraftPicture): string {
  return picture.path === null ? picture.url : services().device.files.uriOf(picture.path);
}
