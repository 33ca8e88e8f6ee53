import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppFrame } from '@/components/navigation/AppFrame';
import { useSession } from '@/lib/stores/session';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

export default function RootLayout(): ReactElement {
  const isSignedIn = useSession((session) => session.userId !== null);
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(resident)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
