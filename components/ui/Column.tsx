import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, type Space } from '@/constants/theme';

export interface ColumnProps extends ViewProps {
  gap?: Space;
  grow?: boolean;
  centered?: boolean;
}

export function Column({ gap, grow, centered, style, ...props }: ColumnProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        gap && { gap: spacing[gap] },
        grow && styles.grow,
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  centered: { alignItems: 'center' },
});
