import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { openSettings } from 'expo-linking';
import { discard, files, peekFile, readPickedFile } from './files';
import { printPage, sharedFolder, shareFile, shareText } from './sharing';
import type { Device } from './types';

/** Entry points add the notifications, whose library Expo Go on Android cannot even import. */
export const phone = {
  files,
  shareFile,
  shareText,
  printPage,
  clearCaches,
  readPickedFile,
  peekFile,
  openSettings,
} satisfies Partial<Device>;

/** Where these libraries leave their copies. The picker's are originals, with their position. */
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

async function clearCaches(): Promise<void> {
  discard(sharedFolder());
  for (const name of LIBRARY_CACHES) discard(new Directory(Paths.cache, name));
  await Image.clearDiskCache();
}
