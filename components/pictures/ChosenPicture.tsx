import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { radius } from '@/constants/theme';
import { pictureUri, type DraftPicture } from '@/lib/sync/draft';

interface Props {
  picture: DraftPicture;
  number: number;
  onRemove: () => void;
}

/** A picture of a draft, with the button that takes it out again. */
export function ChosenPicture({ picture, number, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <Image
        source={pictureUri(picture)}
        accessibilityLabel={t('pictures.numbered', { number })}
        style={styles.thumbnail}
      />
      <View style={styles.remove}>
        <IconButton icon="close" label={t('pictures.remove', { number })} onPress={onRemove} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'flex-start' },
  thumbnail: { width: 112, height: 112, borderRadius: radius.md },
  remove: { position: 'absolute', top: 2, right: 2 },
});
