import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { use, useEffect, type ComponentType, type ReactElement } from 'react';
import { firstLanguageShown, i18n, startTranslations } from '@/lib/i18n';
import { wantBackend } from '@/lib/loading';
import { startNotificationChannels } from '@/lib/notificationChannels';
import { provideServices, type AppServices } from '@/lib/services';
import { resumeSession } from '@/lib/session/session';
import { isCacheEmpty } from '@/lib/sync/cache';
import { allListsSettled } from '@/lib/sync/lists';
import { loadAllRoutes, routes } from '@/routes';

async function loadTheRest(): Promise<void> {
  wantBackend();
  await allListsSettled();
  await loadAllRoutes();
}

export function App(): ReactElement {
  if (!i18n.language) use(firstLanguageShown);
  useEffect(() => void loadTheRest(), []);
  return <ExpoRoot context={routes} />;
}

/** An entry point that frames `App` with something of its own passes that as `Root`. */
export function startApp(services: AppServices, Root: ComponentType = App): void {
  provideServices(services);
  startNotificationChannels();
  resumeSession();
  // After the session, which may ask for another language than the device's.
  startTranslations(services.textsIn);
  if (isCacheEmpty()) wantBackend();
  registerRootComponent(Root);
}
