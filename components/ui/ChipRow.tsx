import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/ui/useIsWide';

/** Scrolls from edge to edge and brings its own margins, so it goes outside any padded body. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
  // A mouse cannot scroll sideways.
  const wraps = useIsWide();
  return (
    <ScrollView
      horizontal={!wraps}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, wraps && styles.wrapping]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap' },
});
