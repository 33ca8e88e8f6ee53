import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { useDroppedFiles } from '@/hooks/forms/useDroppedFiles';
import { pickPictures, redrawAll, type Picked, type PictureSource } from '@/lib/device/pictures';
import type { DroppedFile } from '@/lib/device/types';
import { showFailure } from '@/lib/failures';
import { services } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';

export interface PicturePicker {
  /** False where the operator has set up no media store. */
  isAvailable: boolean;
  /** Only the camera needs a permission. */
  wasRefused: boolean;
  busy: boolean;
  pick: (limit: number) => Promise<void>;
  add: (files: DroppedFile[]) => Promise<void>;
}

export function usePicturePicker(
  onPicked: (uris: string[]) => Promise<unknown>,
  source: PictureSource = 'library',
): PicturePicker {
  const { t } = useTranslation();
  const [wasRefused, setRefused] = useState(false);
  const { busy, unlessBusy } = useOneAtATime();

  async function receive(picking: Promise<Picked | 'refused'>): Promise<void> {
    try {
      const picked = await picking;
      setRefused(picked === 'refused');
      if (picked === 'refused') return;
      const { uris, unreadableCount: count } = picked;
      if (count > 0) showToast(t('pictures.unreadable', { count }), 'danger');
      if (uris.length > 0) await onPicked(uris);
    } catch (error) {
      showFailure(error);
    }
  }
  return {
    isAvailable: services().media !== undefined,
    wasRefused,
    busy,
    pick: (limit) => unlessBusy(() => receive(pickPictures(limit, source))),
    add: (files) => unlessBusy(() => receive(redrawAll(files))),
  };
}

/** Gives the picker up to `limit` of the pictures that are dropped or pasted on this screen. */
export function useDroppedPictures({ isAvailable, add }: PicturePicker, limit: number): void {
  const { t } = useTranslation();
  function take(files: DroppedFile[]): void {
    if (files.length > limit) showToast(t('desk.tooManyPhotos'), 'warm');
    void add(files.slice(0, limit));
  }
  useDroppedFiles('image/', isAvailable ? take : undefined);
}
