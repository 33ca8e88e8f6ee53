import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSession } from '@/lib/stores/session';

import type { DevMachine } from '../machine';
import { SignInPanel } from './SignInPanel';

interface Props {
  machine: DevMachine;
  children: ReactNode;
}

/** Gives the panel a strip of its own while nobody is signed in, so that it covers no field. */
export function DevFrame({ machine, children }: Props): ReactElement {
  const signedOut = useSession(({ userId }) => !userId);
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>{children}</View>
      {signedOut && <SignInPanel machine={machine} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
