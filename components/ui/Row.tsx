import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, type ColumnProps } from './Column';

interface Props extends Omit<ColumnProps, 'centered'> {
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: Props): ReactElement {
  return (
    <Column
      {...props}
      centered
      gap={gap}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  // Inside another row it would grow past the edge rather than wrap.
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
});
