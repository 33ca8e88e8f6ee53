import { StatusBar } from 'expo-status-bar';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { Overlays } from '@/components/ui/Overlays';
import { useTheme } from '@/hooks/ui/useTheme';
import { DarkTheme, DefaultTheme, ThemeProvider } from '@/lib/reactNavigation';

export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { scheme, background } = useTheme();
  const navigationTheme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background } };
  }, [scheme, background]);

  return (
    <>
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
      <Overlays />
      <StatusBar />
    </>
  );
}
