import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import type { EmptyStateProps } from '@/constants/ui';

/** Stands beside a list in a wide window until one of its rows is opened. */
export function NothingOpen(props: EmptyStateProps): ReactElement {
  return (
    <View role="main" style={styles.pane}>
      <EmptyState {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, justifyContent: 'center' } });
