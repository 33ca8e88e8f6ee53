import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/ui/useBottomClearance';
import { useTheme } from '@/hooks/ui/useTheme';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Row } from './Row';
import { Text } from './Text';
import { ZoomablePicture } from './ZoomablePicture';

interface Props {
  uris: readonly string[];
  label: string;
  startIndex?: number;
  onClose: () => void;
}

/** Fills the screen for as long as it is mounted. */
export function PictureViewer({ uris, label, startIndex = 0, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { stage } = useTheme();
  const top = useSafeAreaInsets().top + spacing.md;
  const bottom = useBottomInset();
  const [index, setIndex] = useState(startIndex);
  const place = { position: index + 1, total: uris.length };

  function turn(step: number) {
    if (uris[index + step]) setIndex(index + step);
  }

  return (
    <Layer label={label} onClose={onClose}>
      <GestureHandlerRootView>
        <StatusBar style="light" />
        <View style={[styles.stage, { backgroundColor: stage }]}>
          <ZoomablePicture
            key={index}
            uri={uris[index]}
            label={t('kit.picture', { label, ...place })}
            onSwipe={turn}
          />
          <View style={[styles.close, { top }]}>
            <IconButton icon="close" label={t('kit.close')} onPress={onClose} />
          </View>
          {uris.length > 1 && (
            <Row gap="md" style={[styles.pager, { bottom, backgroundColor: stage }]}>
              <IconButton
                icon="chevron-back"
                label={t('kit.previousPicture')}
                disabled={index === 0}
                onPress={() => turn(-1)}
              />
              <Text tone="onPrimary" bold aria-live="polite">
                {t('kit.position', place)}
              </Text>
              <IconButton
                icon="chevron-forward"
                label={t('kit.nextPicture')}
                disabled={index === uris.length - 1}
                onPress={() => turn(1)}
              />
            </Row>
          )}
        </View>
      </GestureHandlerRootView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  close: { position: 'absolute', right: spacing.md },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.xs,
    borderRadius: radius.full,
  },
});
