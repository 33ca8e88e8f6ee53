export const DOCUMENT_LIMITS = { count: 3, megabytes: 10, name: 120 };
export const MAX_DOCUMENT_BYTES = DOCUMENT_LIMITS.megabytes * 1024 * 1024;

/** A PDF in the media store. Its size is in bytes. */
export interface PostDocument {
  url: string;
  name: string;
  size: number;
}

/** Readers accept a PDF's header anywhere in this many first bytes. */
export const PDF_HEADER_BYTES = 1024;

/** A file's name and type prove nothing: people rename Word files. */
export function isPdf(start: Uint8Array): boolean {
  return String.fromCharCode(...start).includes('%PDF-');
}
