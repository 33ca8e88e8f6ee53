import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { discard, files, readPickedFile } from './files';
import { sharedFolder, shareFile, shareText } from './sharing';
import type { Device } from './types';

/** Entry points add the notifications, whose library Expo Go on Android cannot even import. */
export const phone = {
  files,
  shareFile,
  shareText,
  clearCaches,
  readPickedFile,
  openSettings,
} satisfies Partial<Device>;

async function clearCaches(): Promise<void> {
  discard(sharedFolder());
  await Image.clearDiskCache();
}
