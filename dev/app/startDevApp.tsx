import type { AppServices } from '@/lib/services';
import { App, startApp } from '@/startApp';

import type { DevMachine } from './emulators';
import { DevFrame } from './panel/DevFrame';

export type DevServices = Omit<AppServices, 'reportFault'>;

export function startDevApp(machine: DevMachine, services: DevServices): void {
  startApp({ ...services, reportFault: console.error }, () => (
    <DevFrame machine={machine}>
      <App />
    </DevFrame>
  ));
}
