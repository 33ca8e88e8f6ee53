import * as z from 'zod';
import { line, pictureUrl } from './fields';

export const DOCUMENT_LIMITS = { count: 3, megabytes: 10, name: 120 };
export const MAX_DOCUMENT_BYTES = DOCUMENT_LIMITS.megabytes * 1024 * 1024;

/** A PDF in the media store. Its size is in bytes. */
export const postDocument = z.strictObject({
  url: pictureUrl,
  name: line(DOCUMENT_LIMITS.name).min(1, 'required'),
  size: z.number().int().min(1).max(MAX_DOCUMENT_BYTES, 'pdfTooLarge'),
});

export type PostDocument = z.output<typeof postDocument>;

/** Readers accept a PDF's header anywhere in this many first bytes. */
export const PDF_HEADER_BYTES = 1024;

/** A file's name and type prove nothing: people rename Word files. */
export function isPdf(start: Uint8Array): boolean {
  return String.fromCharCode(...start).includes('%PDF-');
}
