import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/ui/useBottomClearance';

export function ScrollBody(props: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const paddingBottom = useBottomClearance();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, props.contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.md, paddingTop: spacing.sm },
});
