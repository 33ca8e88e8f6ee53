import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './Row';

/** Buttons that share a line where they fit, and take one each where they do not. */
export function ButtonRow({ children }: PropsWithChildren): ReactElement {
  return (
    <Row wrap>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
