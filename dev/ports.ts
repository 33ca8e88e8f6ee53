/** Firebase never contacts a real project whose id starts with `demo-`. */
export const DEV_PROJECT = 'demo-tilia';

export type Ports = Record<
  | 'app'
  | 'firestore'
  | 'behindGate'
  | 'auth'
  | 'functions'
  | 'media'
  | 'hub'
  | 'logging'
  | 'websocket'
  | 'eventarc'
  | 'tasks'
  | 'debugger',
  number
>;

/** No two ports share their last two digits, so offsets that are multiples of 100 never clash. */
export function portsAt(offset: number): Ports {
  return {
    app: 8081 + offset,
    firestore: 8080 + offset,
    // In tests the gate takes Firestore's port, and its emulator moves here.
    behindGate: 8083 + offset,
    auth: 9099 + offset,
    functions: 5001 + offset,
    media: 8082 + offset,
    hub: 4410 + offset,
    logging: 4411 + offset,
    websocket: 4412 + offset,
    eventarc: 4413 + offset,
    tasks: 4414 + offset,
    debugger: 4415 + offset,
  };
}
