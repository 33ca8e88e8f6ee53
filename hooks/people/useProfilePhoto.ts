import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DAILY_PHOTO_CHANGES } from '@/domain/accounts/profile';
import { refuseUnless } from '@/domain/refusal';
import { countIn } from '@/domain/usage';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { usePicturePicker } from '@/hooks/pictures/usePicturePicker';
import { saveProfile } from '@/lib/api/people';
import { uploadPicture } from '@/lib/api/uploads';
import { attemptIfSure } from '@/lib/failures';

interface ProfilePhoto {
  isAvailable: boolean;
  busy: boolean;
  choose: () => Promise<void>;
  remove: () => void;
  /** Set while there is a chosen photo that could not be saved. */
  retry: (() => Promise<void>) | null;
}

export function useProfilePhoto(userId: string): ProfilePhoto {
  const { t } = useTranslation();
  const [failedUri, setFailedUri] = useState<string>();
  const { photoChanges } = useAccount().user;
  const { run: upload, busy } = useAction(async (uri: string) => {
    refuseUnless(countIn(photoChanges, Date.now()) < DAILY_PHOTO_CHANGES, 'tooOften');
    await saveProfile(userId, { photoUrl: await uploadPicture(uri, userId) });
  });

  async function save([uri]: string[]): Promise<void> {
    if (uri) setFailedUri((await upload(uri)) ? undefined : uri);
  }

  const question = {
    title: t('settings.photo.removeQuestion'),
    message: t('settings.photo.removeHint'),
    confirmLabel: t('settings.photo.remove'),
    destructive: true,
  };

  const remove = () => attemptIfSure(question, () => saveProfile(userId, { photoUrl: null }));
  const { isAvailable, pick } = usePicturePicker(save);
  const retry = failedUri && !busy ? () => save([failedUri]) : null;
  return { isAvailable, busy, choose: () => pick(1), remove, retry };
}
