import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

interface Props extends ViewProps {
  edge?: Tone;
}

export function Card({ edge, style, children, ...props }: Props): ReactElement {
  const theme = useTheme();
  const colors = {
    backgroundColor: theme.card,
    borderColor: theme.border,
    boxShadow: theme.shadows.card,
  };
  return (
    <View {...props} style={[styles.card, colors, style]}>
      {edge && <View style={[styles.edge, { backgroundColor: theme.tones[edge].text }]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 12,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    overflow: 'hidden',
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: spacing.xs },
});
