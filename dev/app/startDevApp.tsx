import { DEV_OPERATOR } from '@/dev/operator';
import type { AppServices } from '@/lib/services';
import { App, startApp } from '@/startApp';

import type { DevMachine } from './machine';
import { DevFrame } from './panel/DevFrame';

export type DevServices = Omit<AppServices, 'reportFault' | 'operator'>;

export function startDevApp(machine: DevMachine, services: DevServices): void {
  startApp({ ...services, operator: DEV_OPERATOR, reportFault: console.error }, () => (
    <DevFrame machine={machine}>
      <App />
    </DevFrame>
  ));
}
