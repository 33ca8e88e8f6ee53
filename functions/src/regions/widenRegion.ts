import { audience, audiencesOfUser, isSelected } from '@/domain/accounts/audiences';
import { users } from '../core/collections';
import { pagedJob } from '../core/paging';
import { readRegion } from './lookUp';

/** Turns a region's new municipalities on for everyone who lives there. */
export const widenRegion = pagedJob({
  name: 'widenRegion',
  over: ({ regionId }: { regionId: string }) =>
    users().where('audiences', 'array-contains', audience.region(regionId)),
  async visit(docs, { regionId }, { tx }) {
    const region = await readRegion(regionId);
    for (const doc of docs) {
      const user = doc.data();
      const isOn = (id: string): boolean =>
        isSelected(user, id) || !user.audiences.includes(audience.from(id));
      tx.update(doc.ref, {
        audiences: audiencesOfUser(user, region),
        selectedMunicipalityIds: region.municipalityIds.filter(isOn),
      });
    }
  },
});
