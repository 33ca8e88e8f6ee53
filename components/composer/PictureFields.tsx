import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PhotosRefused } from '@/components/pictures/PhotosRefused';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { radius } from '@/constants/theme';
import { POST_LIMITS } from '@/domain/posts/calls';
import { usePicturePicker } from '@/hooks/usePicturePicker';
import { keepPicture, pictureUri, type DraftPicture } from '@/lib/sync/draft';

interface Props {
  draftId: string;
  pictures: DraftPicture[];
  onChange: (pictures: DraftPicture[]) => void;
}

export function PictureFields({ draftId, pictures, onChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const picker = usePicturePicker(async (uris) => {
    onChange([...pictures, ...(await Promise.all(uris.map((uri) => keepPicture(draftId, uri))))]);
  });
  const room = POST_LIMITS.images - pictures.length;
  if (!picker.isAvailable) return null;

  return (
    <Field label={t('pictures.label')} hint={t('pictures.hint', { limit: POST_LIMITS.images })}>
      {pictures.length > 0 && (
        <Row wrap>
          {pictures.map((picture, index) => (
            <View key={picture.path ?? picture.url}>
              <Image
                source={pictureUri(picture)}
                alt={t('pictures.numbered', { number: index + 1 })}
                style={styles.thumbnail}
              />
              <View style={styles.remove}>
                <IconButton
                  icon="close"
                  label={t('pictures.remove', { number: index + 1 })}
                  onPress={() => onChange(pictures.filter((other) => other !== picture))}
                />
              </View>
            </View>
          ))}
        </Row>
      )}
      {picker.wasRefused && <PhotosRefused />}
      {room > 0 && (
        <Button
          variant="secondary"
          icon="images-outline"
          label={t('pictures.add')}
          busy={picker.busy}
          onPress={() => picker.pick(room)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 112, height: 112, borderRadius: radius.md },
  remove: { position: 'absolute', top: 2, right: 2 },
});
