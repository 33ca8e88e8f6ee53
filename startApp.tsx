/// <reference types="expo/types" />
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { startTranslations } from '@/lib/i18n';
import { startNotificationChannels } from '@/lib/notificationChannels';
import { provideServices, type AppServices } from '@/lib/services';
import { resumeSession } from '@/lib/session/session';

export function App(): ReactElement {
  return <ExpoRoot context={require.context('./app')} />;
}

/** An entry point that frames `App` with something of its own passes that as `Root`. */
export function startApp(services: AppServices, Root: ComponentType = App): void {
  provideServices(services);
  startTranslations();
  startNotificationChannels();
  resumeSession();
  registerRootComponent(Root);
}
