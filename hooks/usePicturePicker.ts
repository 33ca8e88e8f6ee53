import { useState } from 'react';

import { pickPictures, type PictureSource } from '@/lib/device/pictures';
import { tellFailure } from '@/lib/failures';
import { services } from '@/lib/services';

import { useOneAtATime } from './useOneAtATime';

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
      tellFailure(error);
    }
  }
  return {
    isAvailable: services().media !== undefined,
    wasRefused,
    busy,
    pick: (limit) => unlessBusy(() => pick(limit)),
  };
}
