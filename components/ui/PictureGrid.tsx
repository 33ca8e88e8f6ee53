import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { lazyComponent } from './lazyComponent';
import { Tappable } from './Tappable';

const PictureViewer = lazyComponent(async () => (await import('./PictureViewer')).PictureViewer);

/** Every row is full: three pictures lie as 1 + 2, four as 2 + 2, five as 2 + 3, six as 3 + 3. */
function cellStyle(index: number, total: number): ViewStyle {
  if (total === 1 || (total === 3 && index === 0)) return styles.whole;
  if (total <= 4 || (total === 5 && index < 2)) return styles.half;
  return styles.third;
}

function lowCellStyle(total: number): ViewStyle {
  const columns = total === 4 ? 2 : Math.min(total, 3);
  return {
    flexGrow: 1,
    width: `${Math.floor(100 / columns)}%`,
    height: total > 3 ? '50%' : '100%',
  };
}

interface Props {
  uris: readonly string[];
  label: string;
  /** Flatter cells, so that a card in a list leaves room for the next. */
  low?: boolean;
}

export function PictureGrid({ uris, label, low }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { tint } = useTheme().tones.neutral;
  const [opened, setOpened] = useState<string>();
  const total = uris.length;
  if (total === 0) return null;

  return (
    <View style={[styles.grid, low && styles.low]}>
      {uris.map((uri, index) => (
        <Tappable
          key={index}
          label={t('kit.picture', { label, position: index + 1, total })}
          onPress={() => setOpened(uri)}
          style={[styles.cell, low ? lowCellStyle(total) : cellStyle(index, total)]}
        >
          <Image
            source={uri}
            recyclingKey={uri}
            accessibilityLabel=""
            style={[styles.picture, { backgroundColor: tint }]}
          />
        </Tappable>
      ))}
      {opened !== undefined && uris.includes(opened) && (
        <PictureViewer
          uris={uris}
          label={label}
          startIndex={uris.indexOf(opened)}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  low: { aspectRatio: 7 / 3 },
  cell: { padding: 2 },
  // Any higher, and at a desk it would push the page's main action out of view.
  whole: { width: '100%', aspectRatio: 3 / 2, maxHeight: 340 },
  half: { width: '50%', aspectRatio: 4 / 3 },
  third: { width: '33.33%', aspectRatio: 1 },
  picture: { flex: 1, borderRadius: radius.md },
});
