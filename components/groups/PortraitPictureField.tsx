import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { PictureGrid } from '@/components/ui/PictureGrid';
import { useDroppedPictures, usePicturePicker } from '@/hooks/pictures/usePicturePicker';

interface Props {
  uri: string | undefined;
  onChange: (uri: string | undefined) => void;
}

export function PortraitPictureField({ uri, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const picker = usePicturePicker(async ([picked]) => onChange(picked));
  useDroppedPictures(picker, 1);
  if (!picker.isAvailable) return null;
  return (
    <Field label={t('groupAdmin.form.picture')}>
      {uri && <PictureGrid uris={[uri]} label={t('groupAdmin.form.picture')} />}
      <Button
        variant="secondary"
        icon="image-outline"
        label={t('groupAdmin.form.choosePicture')}
        busy={picker.busy}
        onPress={() => picker.pick(1)}
      />
      {uri && (
        <Button
          variant="quiet"
          label={t('groupAdmin.form.removePicture')}
          onPress={() => onChange(undefined)}
        />
      )}
    </Field>
  );
}
