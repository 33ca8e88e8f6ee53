import { chunksOf } from '@/domain/chunks';
import { SECOND, withDeadline } from '@/domain/durations';
import { Refusal, refuseUnless } from '@/domain/refusal';
import { UPLOAD_LIMITS } from '@/domain/uploads';
import { asRefusal, inBackground } from '@/lib/failures';
import { services } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';
import { call } from './call';

const DEADLINES = { picture: 90 * SECOND, pdf: 180 * SECOND };

export function uploadPicture(uri: string, ownerId: string): Promise<string> {
  return awaitUpload(services().media?.upload({ uri, ownerId }), ownerId, DEADLINES.picture);
}

export function uploadPdf(uri: string, ownerId: string): Promise<string> {
  return awaitUpload(services().media?.uploadPdf?.({ uri, ownerId }), ownerId, DEADLINES.pdf);
}

/** Waits for the file's URL in the media store, and sees to it that the server hears of it. */
async function awaitUpload(
  started: Promise<string> | undefined,
  ownerId: string,
  deadline: number,
): Promise<string> {
  refuseUnless(started, 'uploadFailed');
  const upload = started.then((url) => {
    // Also after the deadline, when nobody uses the file any more.
    inBackground(noteUpload(url, ownerId));
    return url;
  });
  return withDeadline(upload, deadline).catch(async () => {
    throw new Refusal((await reachesServer()) ? 'uploadFailed' : 'offline');
  });
}

/** A phone on a dead Wi-Fi believes that it is online, and a store's errors may be anything. */
function reachesServer(): Promise<boolean> {
  return call('reportUploads', { urls: [] }).then(
    () => true,
    (error: unknown) => asRefusal(error).code !== 'offline',
  );
}

const fileOf = (userId: string): string => `${accountFolder(userId)}/drafts/uploads.json`;
const unreportedBy = (userId: string): string[] => readStored<string[]>(fileOf(userId)) ?? [];

/** An upload stays listed on the device until the server has heard of it. */
async function noteUpload(url: string, ownerId: string): Promise<void> {
  await writeStored(fileOf(ownerId), [...unreportedBy(ownerId), url]);
  await reportUploads();
}

export async function reportUploads(): Promise<void> {
  const { userId } = useSession.getState();
  if (!userId) return;
  for (const urls of chunksOf(unreportedBy(userId), UPLOAD_LIMITS.perReport)) {
    await call('reportUploads', { urls });
    const rest = unreportedBy(userId).filter((url) => !urls.includes(url));
    const file = fileOf(userId);
    await (rest.length > 0 ? writeStored(file, rest) : services().device.files.remove(file));
  }
}
