import type { Language } from '@/domain/language';
import { useSignUp } from '@/lib/stores/signUp';
import { noteAddress, openBrowser, type Connect } from '@/web/openBrowser';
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

const connect: Connect = async (...how) =>
  (await import('../emulators')).connectEmulators(machine, ...how);

applyTextSize();
onSystemEvent('tilia:answers', useSignUp.setState);
void openBrowser(connect, { maybeShared }).then(async ({ backend, device, textsIn }) => {
  const services: DevServices = {
    backend,
    functionsOrigin: functionsOriginOn(machine),
    device: { ...device, notifications, shareText, openSettings },
    // The dev server reads the texts' source, so that an edit shows at once.
    textsIn: __DEV__
      ? async (language: Language) => (await import('@/lib/i18n/bundled')).bundledTexts(language)
      : textsIn,
    media: mediaOn(machine),
    push: {
      ...localPush(device.files),
      onReceive: (listener) => onSystemEvent('tilia:push', listener),
    },
  };
  await storeHandedInSession(services);
  startDevApp(machine, services);
  noteAddress();
});
