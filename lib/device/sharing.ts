import { Directory, File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharedFile } from './types';

const APPLE_TYPES: Record<SharedFile['mimeType'], string> = {
  'text/calendar': 'com.apple.ical.ics',
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

export async function printPage(html: string): Promise<void> {
  await printAsync({ html }).catch((error: { code?: string }) => {
    // iOS reports a dialog that the person closes as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

/** The file stays in the system's cache, since the chosen app may read it after the sheet closes. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}
