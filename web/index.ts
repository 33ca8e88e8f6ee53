import { functionsOrigin } from '@/domain/deployment';
import { connectBackend } from '@/lib/api/backend';
import { firebaseSettings, operatorSettings } from '@/lib/settings';
import { startApp } from '@/startApp';
import { noteAddress, openBrowser } from './openBrowser';

// Tilia ships no vendor for pictures. Hand yours in here as `media`, as in the phones' index.ts.
void openBrowser((session) => connectBackend(firebaseSettings(), session)).then((services) => {
  startApp({
    ...services,
    functionsOrigin: functionsOrigin(firebaseSettings().projectId),
    operator: operatorSettings(),
    reportFault: console.error,
  });
  noteAddress();
});
