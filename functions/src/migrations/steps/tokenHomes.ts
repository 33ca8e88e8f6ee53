import { users } from '../../core/collections';
import type { MigrationStep } from '../step';

/** Names its owner's municipality on each push token. */
export const tokenHomes: MigrationStep = {
  name: 'tokenHomes',
  collections: {
    async pushTokens(token: { userId: string; municipalityId?: string | null }, { tx, ref }) {
      if (token.municipalityId !== undefined) return;
      const owner = await tx.get(users().doc(token.userId));
      tx.update(ref, { municipalityId: owner?.homeMunicipalityId ?? null });
    },
  },
};
