import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Decoration } from './Decoration';
import { Row } from './Row';
import { RowTexts } from './RowTexts';
import { Tappable } from './Tappable';

interface Props {
  leading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Lies outside the tappable part, so it may hold controls of its own. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ leading, title, subtitle, trailing, onPress }: Props): ReactElement {
  const content = (
    <>
      <Decoration>{leading}</Decoration>
      <RowTexts title={title} hint={subtitle} />
    </>
  );
  return (
    <Row>
      {onPress ? (
        <Tappable label={title} details={subtitle} onPress={() => onPress()} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
});
