import { useState } from 'react';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { pickPictures, type PictureSource } from '@/lib/device/pictures';
import { showFailure } from '@/lib/failures';
import { services } from '@/lib/services';

export interface PicturePicker {
  /** False where the operator has set up no media store. */
  isAvailable: boolean;
  wasRefused: boolean;
  busy: boolean;
  pick: (limit: number) => Promise<void>;
}

export function usePicturePicker(
  onPicked: (uris: string[]) => Promise<unknown>,
  source: PictureSource = 'library',
): PicturePicker {
  const [wasRefused, setRefused] = useState(false);
  const { busy, unlessBusy } = useOneAtATime();

  async function pick(limit: number): Promise<void> {
    try {
      const picked = await pickPictures(limit, source);
      setRefused('refused' in picked);
      if ('uris' in picked && picked.uris.length > 0) await onPicked(picked.uris);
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
