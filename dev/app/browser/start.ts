import { useSignUp } from '@/lib/stores/signUp';
import { noteAddress, openBrowser } from '@/web/openBrowser';

import { connectEmulators } from '../emulators';
import { functionsOriginOn, machineServing } from '../machine';
import { localPush } from '../push';
import { startDevApp, type DevServices } from '../startDevApp';
import { onSystemEvent } from './events';
import { mediaOn } from './media';
import { notifications } from './notifications';
import { storeHandedInSession } from './session';
import { openSettings, shareText } from './system';
import { applyTextSize } from './text';

const machine = machineServing(location.origin);

/** The preview stands for a phone, unless this entry asks for the release's way of signing in. */
const maybeShared = localStorage.getItem('tilia:sharedComputer') !== null;

applyTextSize();
onSystemEvent('tilia:answers', useSignUp.setState);
void openBrowser((session) => connectEmulators(machine, session), { maybeShared }).then(
  async ({ backend, device }) => {
    const services: DevServices = {
      backend,
      functionsOrigin: functionsOriginOn(machine),
      device: { ...device, notifications, shareText, openSettings },
      media: mediaOn(machine),
      push: {
        ...localPush(device.files),
        onReceive: (listener) => onSystemEvent('tilia:push', listener),
      },
    };
    await storeHandedInSession(services);
    startDevApp(machine, services);
    noteAddress();
  },
);
