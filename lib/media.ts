import { services } from '@/lib/services';

/** The URL, if it is the media store's. Loading any other would tell a stranger who is reading. */
export function storePicture(url: string | null | undefined): string | undefined {
  return url && services().media?.ownerOf(url) ? url : undefined;
}
