import { openSettings } from 'expo-linking';

import { clearCaches } from './caches';
import { files, readPickedFile } from './files';
import { shareFile, shareText } from './sharing';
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
