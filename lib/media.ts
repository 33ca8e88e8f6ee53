import type { Profile } from '@/domain/accounts/user';
import { SECOND, withDeadline } from '@/domain/durations';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { useNetwork } from '@/lib/device/network';
import { services } from '@/lib/services';

const UPLOAD_DEADLINE = 90 * SECOND;

export async function uploadPicture(uri: string, ownerId: string): Promise<string> {
  const { media } = services();
  refuseUnless(media, 'uploadFailed');
  return withDeadline(media.upload({ uri, ownerId }), UPLOAD_DEADLINE).catch(() => {
    throw new Refusal(useNetwork.getState().online ? 'uploadFailed' : 'offline');
  });
}

/** The URL, if it is the media store's. Loading any other would tell a stranger who is reading. */
export function storePicture(url: string | null | undefined): string | undefined {
  return url && services().media?.ownerOf(url) ? url : undefined;
}

/** People write their own profile, so it could name someone else's photo. */
export function photoOf({ id, photoUrl }: Pick<Profile, 'id' | 'photoUrl'>): string | undefined {
  return photoUrl && services().media?.ownerOf(photoUrl) === id ? photoUrl : undefined;
}
