import { browserLocalPersistence } from 'firebase/auth';

import { useSignUp } from '@/lib/stores/signUp';

import { connectEmulators, machineServing } from '../emulators';
import { localPush } from '../push';
import { startDevApp, type DevServices } from '../startDevApp';
import { onSystemEvent } from './events';
import { openFiles } from './files';
import { mediaOn } from './media';
import { MomentPicker } from './MomentPicker';
import { followOfflineMode } from './network';
import { notifications } from './notifications';
import { storeHandedInSession } from './session';
import { clearCaches, openSettings, readPickedFile, shareFile, shareText } from './system';
import { layOutTextAsOnPhones } from './text';

const machine = machineServing(location.origin);

followOfflineMode();
layOutTextAsOnPhones();
onSystemEvent('tilia:answers', useSignUp.setState);
void openFiles().then(async (files) => {
  const services: DevServices = {
    // Firebase's browser build takes no store of ours, so the session lies in localStorage.
    backend: connectEmulators(machine, browserLocalPersistence),
    device: {
      files,
      notifications,
      shareFile,
      shareText,
      clearCaches,
      readPickedFile,
      openSettings,
      MomentPicker,
    },
    media: mediaOn(machine),
    push: { ...localPush(files), onReceive: (listener) => onSystemEvent('tilia:push', listener) },
  };
  await storeHandedInSession(services);
  startDevApp(machine, services);
});
