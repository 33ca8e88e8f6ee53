import { POST_LIMITS } from '@/domain/postBase/input';
import { useDraftFiles } from '@/hooks/forms/useDraftFiles';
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
  const { files: pictures, add, remove } = useDraftFiles(draft.pictures, onChange);

  async function keep(uris: string[]): Promise<void> {
    add(await Promise.all(uris.map((uri) => keepPicture(draft.id, uri))));
  }

  const library = usePicturePicker(keep);
  useDroppedPictures(library, limit - pictures.length);

  return {
    pictures,
    limit,
    library,
    camera: usePicturePicker(keep, 'camera'),
    remove,
  };
}
