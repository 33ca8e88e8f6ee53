import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

/** Each screen draws its own header. */
export function PlainStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
