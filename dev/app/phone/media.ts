import { randomUUID } from 'expo-crypto';

import { ownerOf } from '@/dev/media';
import type { MediaFile } from '@/domain/services';
import { files } from '@/lib/device/files';
import type { AppServices } from '@/lib/services';

async function keep({ uri, ownerId }: MediaFile, extension: string): Promise<string> {
  const path = `tilia-media/${ownerId}/${randomUUID()}.${extension}`;
  await files.keepPicture(uri, path);
  return files.uriOf(path);
}

/** Files stay on this phone, so no other device can show them. */
export const media: AppServices['media'] = {
  ownerOf,
  upload: (file) => keep(file, 'jpg'),
  uploadPdf: (file) => keep(file, 'pdf'),
};
