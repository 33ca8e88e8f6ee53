import { dateOf } from '@/domain/posts/definitions';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { CALENDAR_TYPE, writeCalendar } from '../calendars/writeCalendar';
import type { ServedFile } from '../core/fileEndpoint';
import { digest } from '../core/secrets';
import type { Context } from '../core/services';
import { readPublicPost } from './content';
import { NO_INDEX } from './layout';

export const CALENDAR_FILE = 'event.ics';

/** A media store's URL names its uploader and outlives a hiding, so a page never gives it away. */
export function fileNameOf(url: string, extension: 'jpg' | 'pdf'): string {
  return `${digest(url).slice(0, 16)}.${extension}`;
}

/** Every byte, so that no name can break out of a header. */
function percentEncoded(text: string): string {
  return Buffer.from(text).toString('hex').replace(/../g, '%$&');
}

interface StoredFile extends Pick<ServedFile, 'headers'> {
  url: string;
}

function storedFile({ imageUrls, documents = [] }: Post, file: string): StoredFile | undefined {
  const picture = imageUrls.find((url) => fileNameOf(url, 'jpg') === file);
  if (picture) return { url: picture, headers: { 'Content-Type': 'image/jpeg' } };
  const pdf = documents.find(({ url }) => fileNameOf(url, 'pdf') === file);
  return (
    pdf && {
      url: pdf.url,
      headers: {
        'Content-Type': 'application/pdf',
        'Content-Disposition': `inline; filename*=UTF-8''${percentEncoded(pdf.name)}`,
      },
    }
  );
}

/** A file beside a post's page, for as long as the page exists. */
export async function postFile(
  postId: string,
  file: string,
  context: Context,
): Promise<ServedFile> {
  const post = await readPublicPost(postId, context.now);
  refuseUnless(post, 'notFound');
  if (file === CALENDAR_FILE) return calendarFile(post);

  const stored = storedFile(post, file);
  refuseUnless(stored && context.services.media?.ownerOf(stored.url), 'notFound');
  return { headers: { ...stored.headers, ...NO_INDEX }, body: '', sourceUrl: stored.url };
}

function calendarFile(post: Post): ServedFile {
  const date = dateOf(post);
  refuseUnless(date, 'notFound');
  return {
    headers: { 'Content-Type': CALENDAR_TYPE },
    body: writeCalendar('Tilia', [{ ...post, event: date }]),
  };
}
