import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { pickPictures, type PictureSource } from '@/lib/device/pictures';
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
}

export function usePicturePicker(
  onPicked: (uris: string[]) => Promise<unknown>,
  source: PictureSource = 'library',
): PicturePicker {
  const { t } = useTranslation();
  const [wasRefused, setRefused] = useState(false);
  const { busy, unlessBusy } = useOneAtATime();

  async function pick(limit: number): Promise<void> {
    try {
      const picked = await pickPictures(limit, source);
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
    pick: (limit) => unlessBusy(() => pick(limit)),
  };
}
