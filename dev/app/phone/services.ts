import { MomentPicker } from '@/components/device/MomentPicker';
import { sessionIn } from '@/lib/api/backend';
import { phone } from '@/lib/device/phone';
import { secrets } from '@/lib/device/secrets';
import type { AppServices } from '@/lib/services';

import { connectEmulators, type DevMachine } from '../emulators';
import { localPush } from '../push';
import { media } from './media';
import { loadNotifications } from './notifications';

export function phoneServices(machine: DevMachine): Omit<AppServices, 'reportFault' | 'operator'> {
  return {
    backend: connectEmulators(machine, sessionIn(secrets)),
    device: { ...phone, notifications: loadNotifications(), MomentPicker },
    media,
    push: localPush(phone.files),
  };
}
