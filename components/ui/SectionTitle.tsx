import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

export function SectionTitle({ children }: PropsWithChildren): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="quiet" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.sm },
});
