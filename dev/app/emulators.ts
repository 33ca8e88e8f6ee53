import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT } from '@/dev/ports';
import { connectBackend, type Backend } from '@/lib/api/backend';

import type { DevMachine } from './machine';

const PROJECT = { projectId: DEV_PROJECT, apiKey: 'unchecked' };

export function connectEmulators(
  { host, ports }: DevMachine,
  session: Persistence,
  databaseWanted?: Promise<void>,
): Backend {
  const backend = connectBackend(PROJECT, session, databaseWanted);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  const database = backend.database.then(async (loaded) => {
    const { connectFirestoreEmulator } = await import('firebase/firestore');
    connectFirestoreEmulator(loaded.firestore, host, ports.firestore);
    return loaded;
  });
  return { ...backend, database };
}
