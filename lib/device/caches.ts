import { Image } from 'expo-image';

import { discard } from './files';
import { sharedFolder } from './sharing';

export async function clearCaches(): Promise<void> {
  discard(sharedFolder());
  await Image.clearDiskCache();
}
