/// <reference types="expo/types" />
/**
 * A browser starts with a few routes, and gets all others in one script. Expo Router's own async
 * routes would cost every screen a round trip, and the layouts their settings.
 */
import type { ComponentType } from 'react';
import { LoadingScreen } from '@/components/navigation/LoadingScreen';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { importWithRetry } from '@/lib/loading';

type Routes = ReturnType<typeof require.context>;
type Route = { default: ComponentType };

const firstRoutes = require.context(
  './app',
  true,
  /(_layout|native-intent|welcome|tabs\)\/index)\.tsx?$/,
);

let allRoutes = process.env.EXPO_OS === 'web' ? undefined : require.context('./app');

export async function loadAllRoutes(): Promise<Routes> {
  return (allRoutes ??= (await importWithRetry(() => import('./allRoutes'))).allRoutes);
}

function routeIn(file: string): Route {
  if (allRoutes) return allRoutes(file);
  if (firstRoutes.keys().includes(file)) return firstRoutes(file);
  const load = async () => (await loadAllRoutes())<Route>(file).default;
  return { default: lazyComponent(load, <LoadingScreen />) };
}

// A lazy context names every file without loading it.
const { keys } = require.context('./app', true, /\.tsx?$/, 'lazy');

export const routes: Routes = Object.assign(routeIn, firstRoutes, { keys });
