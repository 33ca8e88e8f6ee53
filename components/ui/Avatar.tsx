import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { Text } from './Text';

const TONES: Tone[] = ['primary', 'warm', 'success', 'info', 'pink', 'teal'];

function toneOf(name: string): Tone {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'primary';
}

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').flatMap((word) => word.match(/\p{L}/u) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

interface Props {
  name: string;
  uri?: string | null;
  size?: number;
}

/** Decoration beside a written name. The initials show until the photo has loaded. */
export function Avatar({ name, uri, size = 40 }: Props): ReactElement {
  const tone = toneOf(name);
  const { tint } = useTheme().tones[tone];
  const fontSize = Math.max(12, Math.round(size * 0.38));
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: tint }]}>
      <Text tone={tone} bold allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
        {initialsOf(name)}
      </Text>
      {!!uri && (
        <Image
          source={uri}
          recyclingKey={uri}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    overflow: 'hidden',
  },
});
