import { functionsOrigin } from '@/domain/deployment';
import { firebaseSettings, operatorSettings } from '@/lib/settings';
import { startApp } from '@/startApp';
import { noteAddress, openBrowser, type Connect } from './openBrowser';

const connect: Connect = async (...how) =>
  (await import('@/lib/api/backend')).connectBackend(firebaseSettings(), ...how);

// Tilia ships no vendor for pictures. Hand yours in here as `media`, as in the phones' index.ts.
void openBrowser(connect).then((services) => {
  startApp({
    ...services,
    functionsOrigin: functionsOrigin(firebaseSettings().projectId),
    operator: operatorSettings(),
    reportFault: console.error,
  });
  noteAddress();
});
