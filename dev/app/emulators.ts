import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT } from '@/dev/ports';
import { connectBackend, type Backend } from '@/lib/api/backend';

import type { DevMachine } from './machine';

export function connectEmulators({ host, ports }: DevMachine, session: Persistence): Backend {
  const backend = connectBackend({ projectId: DEV_PROJECT, apiKey: 'unchecked' }, session);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
