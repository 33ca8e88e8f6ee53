import type { Persistence } from 'firebase/auth';
import { functionsOrigin } from '@/domain/deployment';
import type { Backend } from '@/lib/api/backend';
import { firebaseSettings, operatorSettings } from '@/lib/settings';
import { startApp } from '@/startApp';
import { noteAddress, openBrowser } from './openBrowser';

async function connect(session: Persistence): Promise<Backend> {
  return (await import('@/lib/api/backend')).connectBackend(firebaseSettings(), session);
}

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
