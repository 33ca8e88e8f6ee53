import type { AppServices } from '@/lib/services';
import { App, startApp } from '@/startApp';

import type { DevMachine } from './emulators';
import { DevFrame } from './panel/DevFrame';

export function startDevApp(machine: DevMachine, services: Omit<AppServices, 'reportFault'>): void {
  startApp({ ...services, reportFault: console.error }, () => (
    <DevFrame machine={machine}>
      <App />
    </DevFrame>
  ));
}
