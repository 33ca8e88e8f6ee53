import type { User } from '@/domain/accounts/user';
import { municipalitiesSpokenFor } from '@/domain/groups/group';
import { teams } from '../../core/collections';
import type { MigrationStep } from '../step';

/** Names a person's teams, and the municipalities that they speak for, in their user document. */
export const ownTeams: MigrationStep = {
  name: 'ownTeams',
  collections: {
    async users(user: Pick<User, 'id' | 'groups' | 'teams' | 'speaksFor'>, { tx, ref }) {
      const speaksFor = municipalitiesSpokenFor(user.groups ?? {});
      if (!user.speaksFor && speaksFor.length > 0) tx.update(ref, { speaksFor });
      if (user.teams) return;
      for (const team of await tx.query(teams().where('memberIds', 'array-contains', user.id))) {
        const { id, groupId, name } = team.data();
        tx.update(ref, { [`teams.${id}`]: { id, groupId, name } });
      }
    },
  },
};
