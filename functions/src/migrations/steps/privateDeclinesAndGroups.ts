import { FieldValue } from 'firebase-admin/firestore';
import type { MigrationStep } from '../step';

/** Takes out of widely read documents what their readers may not know. */
export const privateDeclinesAndGroups: MigrationStep = {
  name: 'privateDeclinesAndGroups',
  collections: {
    attendance({ state, helps }: { state: string | null; helps: boolean }, { tx, ref }) {
      if (helps && state === 'declined') tx.update(ref, { state: null });
    },
    profiles({ groupIds }: { groupIds?: string[] }, { tx, ref }) {
      if (groupIds) tx.update(ref, { groupIds: FieldValue.delete() });
    },
  },
};
