import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { inkOf, mostScaleOf, typography, type TextTone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typography;
  tone?: TextTone;
  centered?: boolean;
  bold?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  centered,
  bold,
  style,
  ...props
}: StyledTextProps): ReactElement {
  const color = inkOf(useTheme(), tone);
  return (
    <NativeText
      maxFontSizeMultiplier={mostScaleOf(typography[variant].fontSize)}
      android_hyphenationFrequency="normal"
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color },
        centered && styles.centered,
        bold && styles.bold,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  centered: { textAlign: 'center' },
  bold: { fontWeight: '600' },
});
