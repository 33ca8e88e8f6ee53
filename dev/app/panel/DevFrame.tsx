import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { services } from '@/lib/services';

import type { DevMachine } from '../emulators';
import { SignInPanel } from './SignInPanel';

interface Props {
  machine: DevMachine;
  children: ReactNode;
}

/** Gives the panel a strip of its own while nobody is signed in, so that it covers no field. */
export function DevFrame({ machine, children }: Props): ReactElement {
  const [signedOut, setSignedOut] = useState(false);
  useEffect(() => services().backend.auth.onAuthStateChanged((user) => setSignedOut(!user)), []);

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
