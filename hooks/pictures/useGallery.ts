import { useRef, useState } from 'react';
import { POST_LIMITS } from '@/domain/postBase/input';
import { keepPicture, type DraftPicture, type Writing } from '@/lib/sync/draft';
import { useDroppedPictures, usePicturePicker, type PicturePicker } from './usePicturePicker';

export interface Gallery {
  pictures: DraftPicture[];
  limit: number;
  library: PicturePicker;
  camera: PicturePicker;
  remove: (picture: DraftPicture) => void;
}

/** The pictures of a draft, with the means to add and remove some. */
export function useGallery(
  draft: Writing<unknown>,
  onChange: (pictures: DraftPicture[]) => void,
  limit = POST_LIMITS.images,
): Gallery {
  const [pictures, setPictures] = useState(draft.pictures);
  // One may be removed while others are being picked.
  const latest = useRef(pictures);

  function changeTo(changed: DraftPicture[]): void {
    latest.current = changed;
    setPictures(changed);
    onChange(changed);
  }

  async function add(uris: string[]): Promise<void> {
    const added = await Promise.all(uris.map((uri) => keepPicture(draft.id, uri)));
    changeTo([...latest.current, ...added]);
  }

  const library = usePicturePicker(add);
  useDroppedPictures(library, limit - pictures.length);

  return {
    pictures,
    limit,
    library,
    camera: usePicturePicker(add, 'camera'),
    remove: (picture) => changeTo(latest.current.filter((other) => other !== picture)),
  };
}
