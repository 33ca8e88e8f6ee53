/// <reference types="expo/types" />
import type { ComponentType } from 'react';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { memoized } from '@/domain/memoized';

/** All that a browser loads before its first screen. `npm run build` fails if that grows too large. */
const firstRoutes = require.context(
  './app',
  true,
  /(_layout|native-intent|welcome|tabs\)\/index)\.tsx?$/,
);

// Expo Router's own async routes would cost every screen a round trip, and layouts their settings.
const laterScreen = memoized((file: string) =>
  lazyComponent(
    async () => {
      const { allRoutes } = await import('./allRoutes');
      return allRoutes<{ default: ComponentType }>(file).default;
    },
    <LoadingScreen />,
  ),
);

const { keys } = require.context('./app', true, /\.tsx?$/, 'lazy');

export const routes: typeof firstRoutes = Object.assign(
  (file: string) =>
    firstRoutes.keys().includes(file) ? firstRoutes(file) : { default: laterScreen(file) },
  firstRoutes,
  { keys },
);

/** One script holds all other screens. A post's page is the likeliest to be next. */
export function preloadScreens(): void {
  laterScreen('./(resident)/post/[postId].tsx').preload();
}
