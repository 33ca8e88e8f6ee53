import sharp from 'sharp';

import { tap } from './test';

/** A portrait photo as cameras store it: lying on its side, with the place where it was taken. */
export const cameraPhoto = () =>
  sharp({ create: { width: 2400, height: 1800, channels: 3, background: 'seagreen' } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 18/1 58/1' } })
    .jpeg()
    .toBuffer();

/** Taps a button that opens the photo picker, and picks a photo or files with these contents. */
export async function pickPhoto(page, button = 'Add photos', contents = [cameraPhoto()]) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, button)]);
  const buffers = await Promise.all(contents);
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}
