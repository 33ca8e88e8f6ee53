import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

const SOURCES = {
  library: { askPermission: requestMediaLibraryPermissionsAsync, open: launchImageLibraryAsync },
  camera: { askPermission: requestCameraPermissionsAsync, open: launchCameraAsync },
};

export type PictureSource = keyof typeof SOURCES;

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.8;

/** Drawing a picture anew turns it upright and leaves its tags behind, the position among them. */
async function redraw(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own measures can be zero, or those of the picture lying on its side.
  const original = await context.renderAsync();
  const side = original.width >= original.height ? 'width' : 'height';
  if (original[side] > LONGEST_SIDE) context.resize({ [side]: LONGEST_SIDE });
  const redrawn = await context.renderAsync();
  const saved = await redrawn.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const held of [context, original, redrawn]) held.release();
  return saved.uri;
}

/** Lets the person choose up to `limit` pictures, as temporary JPEGs. Cancelling gives none. */
export async function pickPictures(
  limit: number,
  source: PictureSource,
): Promise<{ refused: true } | { uris: string[] }> {
  const { askPermission, open } = SOURCES[source];
  const { granted } = await askPermission();
  if (!granted) return { refused: true };

  const { assets } = await open({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const uris: string[] = [];
  // One at a time: six decoded photos at once would exhaust a small phone's memory.
  for (const { uri } of assets?.slice(0, limit) ?? []) uris.push(await redraw(uri));
  return { uris };
}
