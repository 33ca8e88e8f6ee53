import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';
import { Card } from './Card';

/** A card of menu, list or switch rows, with a line between them. */
export function MenuCard({ children }: PropsWithChildren): ReactElement {
  const { border } = useTheme();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card style={styles.card}>
      {rows.map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.divided, { borderColor: border }]}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A row's focus ring reaches past the card's edge.
  card: { gap: 0, paddingVertical: 2, overflow: 'visible' },
  divided: { borderTopWidth: 1 },
});
