import { isLoaded, loadAsync } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { create } from 'zustand';
import { inkOf, type TextTone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { inBackground } from '@/lib/failures';

const FONT = 'ionicons';
const GLYPHS: Record<IconName, number> = require('@/assets/iconFont/glyphs.json');

/** A browser can name a font that is still on its way. A phone has to wait for it. */
const useHasFont = create<boolean>((set) => {
  const loading = loadAsync(FONT, require('@/assets/iconFont/ionicons.ttf'));
  inBackground(loading.then(() => set(true)));
  return isLoaded(FONT);
});

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration: the text or control around it says what it means. */
export function Icon({ name, size = 20, tone }: Props): ReactElement {
  const color = inkOf(useTheme(), tone);
  const hasFont = useHasFont();
  if (!hasFont) return <Text />;
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, { color, fontFamily: FONT, fontSize: size }]}
    >
      {String.fromCodePoint(GLYPHS[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontWeight: 'normal', fontStyle: 'normal', userSelect: 'none' },
});
