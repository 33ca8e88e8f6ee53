/** How the operator's `doctor` and the deployed functions reach each other. */
import { FieldValue, type DocumentReference } from 'firebase-admin/firestore';
import { collection } from '../core/collections';
import { newSecret } from '../core/secrets';

/** `probes/{id}` exists while `doctor` runs. Only the operator can create one, and knows its id. */
export interface Probe {
  /** The triggers that have fired for a document with the probe's id. */
  heardBy: string[];
}

const probes = collection<Probe>('probes');

/** `heartbeats/{schedule}`: when it last fired. */
export const heartbeats = collection<{ at: number }>('heartbeats');

const PROBE_ID = /^probe-[0-9a-f]{40}$/;

export function newProbeRef(): DocumentReference<Probe> {
  return probes().doc(`probe-${newSecret()}`);
}

export async function isProbe(id: string): Promise<boolean> {
  return PROBE_ID.test(id) && (await probes().doc(id).get()).exists;
}

export async function noteTriggered(probeId: string, triggerName: string): Promise<void> {
  await probes()
    .doc(probeId)
    .update({ heardBy: FieldValue.arrayUnion(triggerName) });
}
