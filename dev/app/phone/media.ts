import { randomUUID } from 'expo-crypto';

import { ownerOf } from '@/dev/media';
import { files } from '@/lib/device/files';
import type { AppServices } from '@/lib/services';

/** Pictures stay in this phone's files, so no other device can show them. */
export const media: AppServices['media'] = {
  ownerOf,
  async upload({ uri, ownerId }) {
    const path = `tilia-media/${ownerId}/${randomUUID()}.jpg`;
    await files.keepPicture(uri, path);
    return files.uriOf(path);
  },
};
