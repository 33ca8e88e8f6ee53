import type { Profile } from '@/domain/accounts/user';
import { services } from '@/lib/services';

/** The URL, if it is the media store's. Loading any other would tell a stranger who is reading. */
export function trustedMediaUrl(url: string | null | undefined): string | undefined {
  return url && services().media?.ownerOf(url) ? url : undefined;
}

/** People write their own profile, so it could name someone else's photo. */
export function photoOf({ id, photoUrl }: Pick<Profile, 'id' | 'photoUrl'>): string | undefined {
  return photoUrl && services().media?.ownerOf(photoUrl) === id ? photoUrl : undefined;
}
