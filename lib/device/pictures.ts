import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import { services } from '@/lib/services';
import type { JpegOptions } from './types';

const PICKERS = { library: launchImageLibraryAsync, camera: launchCameraAsync };

export type PictureSource = keyof typeof PICKERS;

export interface Picked {
  /** Temporary JPEGs. */
  uris: string[];
  unreadableCount: number;
}

const JPEG: JpegOptions = { longestSide: 1600, quality: 0.8 };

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
      picked.uris.push(await services().device.redrawPicture(uri, JPEG));
    } catch {
      picked.unreadableCount += 1;
    }
  }
  return picked;
}
