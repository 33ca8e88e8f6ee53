import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { DEV_PROJECT, portsAt, type Ports } from '@/dev/ports';
import { SERVER_LOCATION } from '@/domain/deployment';
import { connectBackend, type Backend } from '@/lib/api/backend';

export interface DevMachine {
  host: string;
  ports: Ports;
}

/** The emulators run on the machine that serves the app, with their ports shifted alike. */
export function machineServing(appOrigin: string): DevMachine {
  const { hostname, port } = new URL(appOrigin);
  return { host: hostname, ports: portsAt(Number(port) - portsAt(0).app) };
}

export function connectEmulators({ host, ports }: DevMachine, session: Persistence): Backend {
  const backend = connectBackend({ projectId: DEV_PROJECT, apiKey: 'unchecked' }, session);
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  const functionsOrigin = `http://${host}:${ports.functions}/${DEV_PROJECT}/${SERVER_LOCATION}`;
  return { ...backend, functionsOrigin };
}
