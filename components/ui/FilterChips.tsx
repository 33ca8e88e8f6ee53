import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import type { ChoiceProps } from './choice';
import { RadioChips } from './RadioChips';

/** Scrolls from edge to edge and brings its own margins, so it goes outside any padded body. */
export function FilterChips<T>({
  children,
  ...choice
}: PropsWithChildren<ChoiceProps<T>>): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <RadioChips {...choice} />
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
});
