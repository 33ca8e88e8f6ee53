import { functionsOrigin } from '@/domain/deployment';
import { firebaseSettings, operatorSettings } from '@/lib/settings';
import { startApp } from '@/startApp';
import { noteAddress, openBrowser, type Connect } from './openBrowser';

async function loadBackend(): Promise<Connect> {
  const { connectBackend } = await import('@/lib/api/backend');
  return connectBackend.bind(null, firebaseSettings());
}

// Tilia ships no vendor for pictures. Hand yours in here as `media`, as in the phones' index.ts.
void openBrowser(loadBackend).then((services) => {
  startApp({
    ...services,
    functionsOrigin: functionsOrigin(firebaseSettings().projectId),
    operator: operatorSettings(),
    reportFault: console.error,
  });
  noteAddress();
});
