import type { MigrationStep } from '../step';

interface OldJob {
  kind: string;
  state: { stage?: unknown };
}

/** By the index that version 1 stored. Null starts from the first stage. */
const NAMES = [
  null,
  'groupsAndPlaces',
  'comments',
  'cases',
  'bylines',
  'ownDocuments',
  'notices',
  'thanksAndReports',
  // The identity stood here, and is now the last stage.
  'responses',
  'responses',
  'pictures',
];

export const erasureStagesByName: MigrationStep = {
  name: 'erasureStagesByName',
  collections: {
    jobs({ kind, state: { stage } }: OldJob, { tx, ref }) {
      if (kind !== 'eraseAccount' || typeof stage !== 'number') return;
      // A job that had finished its last stage stood one past it.
      tx.update(ref, { 'state.stage': NAMES[Math.min(stage, NAMES.length - 1)] });
    },
  },
};
