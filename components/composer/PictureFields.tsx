import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionHint } from '@/components/device/PermissionHint';
import { ChosenPicture } from '@/components/pictures/ChosenPicture';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import type { Gallery } from '@/hooks/pictures/useGallery';

interface Props extends Gallery {
  hint?: string;
}

export function PictureFields(props: Props): ReactElement | null {
  const { pictures, library, camera, remove, limit, hint } = props;
  const { t } = useTranslation();
  const room = limit - pictures.length;
  if (!library.isAvailable) return null;

  return (
    <Field
      label={t(limit === 1 ? 'chat.photo' : 'pictures.label')}
      hint={hint ?? t('pictures.hint', { limit })}
    >
      {pictures.length > 0 && (
        <Row wrap>
          {pictures.map((picture, index) => (
            <ChosenPicture
              key={picture.path ?? picture.url}
              picture={picture}
              number={index + 1}
              onRemove={() => remove(picture)}
            />
          ))}
        </Row>
      )}
      {camera.wasRefused && <PermissionHint about="camera" />}
      {room > 0 && (
        <>
          <Button
            variant="secondary"
            icon="images-outline"
            label={t(limit === 1 ? 'chat.addPhoto' : 'pictures.add')}
            busy={library.busy}
            disabled={camera.busy}
            onPress={() => library.pick(room)}
          />
          <Button
            variant="secondary"
            icon="camera-outline"
            label={t('camera.take')}
            busy={camera.busy}
            disabled={library.busy}
            onPress={() => camera.pick(1)}
          />
        </>
      )}
    </Field>
  );
}
