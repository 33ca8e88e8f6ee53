import { MomentPicker } from '@/components/device/MomentPicker';
import { sessionIn } from '@/lib/api/backend';
import { phone } from '@/lib/device/phone';
import { secrets } from '@/lib/device/secrets';
import { bundledTexts } from '@/lib/i18n/bundled';
import type { AppServices } from '@/lib/services';
import { connectEmulators } from '../emulators';
import { functionsOriginOn, type DevMachine } from '../machine';
import { localPush } from '../push';
import { media } from './media';
import { loadNotifications } from './notifications';

export function phoneServices(machine: DevMachine): Omit<AppServices, 'reportFault' | 'operator'> {
  return {
    backend: connectEmulators(machine, sessionIn(secrets)),
    functionsOrigin: functionsOriginOn(machine),
    device: { ...phone, notifications: loadNotifications(), MomentPicker },
    textsIn: bundledTexts,
    media,
    push: localPush(phone.files),
  };
}
