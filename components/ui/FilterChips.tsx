import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/ui/useIsWide';

import type { ChoiceProps } from './choice';
import { RadioChips } from './RadioChips';
import { Row } from './Row';

/** Scrolls from edge to edge and brings its own margins, so it goes outside any padded body. */
export function FilterChips<T>({
  children,
  ...choice
}: PropsWithChildren<ChoiceProps<T>>): ReactElement {
  // A mouse cannot scroll sideways.
  if (useIsWide()) {
    return (
      <Row wrap style={styles.content}>
        <View style={styles.wrapping}>
          <RadioChips {...choice} wrap />
        </View>
        {children}
      </Row>
    );
  }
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
  wrapping: { flexShrink: 1 },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
