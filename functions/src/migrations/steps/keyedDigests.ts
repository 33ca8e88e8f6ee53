import { enqueue, type JobKind } from '../../core/jobs';
import { formerNumbers, reports } from '../../moderation/collections';
import { saltRef, withKey } from '../../moderation/digests';
import { NO_HISTORY, storeHistory } from '../../moderation/formerNumbers';
import type { MigrationStep } from '../step';

/**
 * Version 1 kept the key of its digests in the database. That value becomes the salt, and each
 * digest is digested once more with the secret key, which only the server's jobs can read.
 */
export const keyedDigests: MigrationStep = {
  name: 'keyedDigests',
  collections: {
    serverKeys({ key }: { key: string }, { tx, ref }) {
      tx.set(saltRef(), { salt: key });
      tx.delete(ref);
    },
    suspendedNumbers(_: object, { tx, ref }) {
      enqueue(tx, addKeyToDigest, { suspendedDigest: ref.id });
      tx.delete(ref);
    },
    // `reportTopics` comes later, and gives every report a topic.
    reports({ topic }: { topic?: unknown }, { tx, ref }) {
      if (topic === undefined) enqueue(tx, addKeyToDigest, { reportId: ref.id });
    },
  },
};

export const addKeyToDigest: JobKind<{ suspendedDigest: string } | { reportId: string }> = {
  name: 'addKeyToDigest',
  async step(state, context) {
    const { tx, services } = context;
    if ('reportId' in state) {
      const ref = reports().doc(state.reportId);
      const { reporterKey } = (await tx.get(ref)) ?? {};
      if (reporterKey) tx.update(ref, { reporterKey: withKey(reporterKey, services) });
    } else {
      const ref = formerNumbers().doc(withKey(state.suspendedDigest, services));
      storeHistory(
        ref,
        { ...NO_HISTORY, ...(await tx.get(ref)), isSuspended: true },
        null,
        context,
      );
    }
    return null;
  },
};
