import { Stack } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';

/** Each screen draws its own header. */
export function PlainStack({ children }: PropsWithChildren): ReactElement {
  return <Stack screenOptions={{ headerShown: false }}>{children}</Stack>;
}
