import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';

/** The linden leaf on its violet tile, as on the home screen. */
export function Logo({ size = 96 }: { size?: number }): ReactElement {
  const { shadows } = useTheme();
  const tile = { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View aria-hidden style={[tile, { boxShadow: shadows.glow }]}>
      <Image source={require('@/assets/logo.png')} accessibilityLabel="" style={tile} />
    </View>
  );
}
