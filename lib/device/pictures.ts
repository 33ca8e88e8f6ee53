import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';

const PICKERS = { library: launchImageLibraryAsync, camera: launchCameraAsync };

export type PictureSource = keyof typeof PICKERS;

export interface Picked {
  /** Temporary JPEGs. */
  uris: string[];
  unreadableCount: number;
}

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

/** Lets the person choose up to `limit` pictures. Cancelling gives none. */
export async function pickPictures(
  limit: number,
  source: PictureSource,
): Promise<Picked | 'refused'> {
  // The system's photo picker needs no permission: it hands over only what was chosen.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';

  const { assets } = await PICKERS[source]({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // Otherwise iOS hands over a HEIC as it is, and the manipulator cannot draw one of 10 bits.
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  return redrawAll(assets?.slice(0, limit) ?? []);
}

export async function redrawAll(originals: { uri: string }[]): Promise<Picked> {
  const picked: Picked = { uris: [], unreadableCount: 0 };
  // One at a time: six decoded photos at once would exhaust a small phone's memory.
  for (const { uri } of originals) {
    try {
      picked.uris.push(await redraw(uri));
    } catch {
      picked.unreadableCount += 1;
    }
  }
  return picked;
}
