import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'primary' }: Props): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  const percent = Math.round(Math.min(value, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: tint }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.full },
});
