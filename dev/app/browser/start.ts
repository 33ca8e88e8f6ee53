import { browserLocalPersistence } from 'firebase/auth';

import { useSignUp } from '@/lib/stores/signUp';
import { browser } from '@/web/device/browser';
import { openFiles } from '@/web/device/files';
import { followOfflineMode } from '@/web/device/network';

import { connectEmulators, machineServing } from '../emulators';
import { localPush } from '../push';
import { startDevApp, type DevServices } from '../startDevApp';
import { onSystemEvent } from './events';
import { mediaOn } from './media';
import { notifications } from './notifications';
import { storeHandedInSession } from './session';
import { openSettings, shareText } from './system';
import { layOutTextAsOnPhones } from './text';

const machine = machineServing(location.origin);

followOfflineMode();
layOutTextAsOnPhones();
onSystemEvent('tilia:answers', useSignUp.setState);
void openFiles().then(async (files) => {
  const services: DevServices = {
    // Firebase's browser build takes no store of ours, so the session lies in localStorage.
    backend: connectEmulators(machine, browserLocalPersistence),
    device: { ...browser, files, notifications, shareText, openSettings },
    media: mediaOn(machine),
    push: { ...localPush(files), onReceive: (listener) => onSystemEvent('tilia:push', listener) },
  };
  await storeHandedInSession(services);
  startDevApp(machine, services);
});
