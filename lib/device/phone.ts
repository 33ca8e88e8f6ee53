import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';
import { discard, files, peekFile, readPickedFile } from './files';
import { printPage, sharedFolder, shareFile, shareText } from './sharing';
import type { Device, JpegOptions } from './types';

/** Entry points add the notifications, whose library Expo Go on Android cannot even import. */
export const phone = {
  files,
  shareFile,
  shareText,
  printPage,
  clearCaches,
  readPickedFile,
  peekFile,
  redrawPicture,
  openSettings,
} satisfies Partial<Device>;

/** Where these libraries leave their copies. The picker's are originals, with their position. */
const LIBRARY_CACHES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];

async function clearCaches(): Promise<void> {
  discard(sharedFolder());
  for (const name of LIBRARY_CACHES) discard(new Directory(Paths.cache, name));
  await Image.clearDiskCache();
}

async function redrawPicture(uri: string, { longestSide, quality }: JpegOptions): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own measures can be zero, or those of the picture lying on its side.
  const original = await context.renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  if (original[side] > longestSide) context.resize({ [side]: longestSide });
  const redrawn = await context.renderAsync();
  const saved = await redrawn.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  for (const held of [context, original, redrawn]) held.release();
  return saved.uri;
}
