import { audience, audiencesOfUser, isSelected } from '@/domain/audiences';

import { readRegion } from '../accounts/home';
import { users } from '../core/collections';
import { pageAfter, type JobKind } from '../jobs/job';

/** Turns a region's new municipalities on for everyone who lives there. */
export const widenRegion: JobKind<{ regionId: string; afterId?: string }> = {
  name: 'widenRegion',
  async step({ regionId, afterId }, { tx }) {
    const residents = users().where('audiences', 'array-contains', audience.region(regionId));
    const { docs, lastId } = await pageAfter(tx, residents, afterId);
    const region = await readRegion(regionId);
    for (const doc of docs) {
      const user = doc.data();
      const isOn = (id: string): boolean => isSelected(user, id) || !user.audiences.includes(audience.from(id));
      tx.update(doc.ref, {
        audiences: audiencesOfUser(user, region),
        selectedMunicipalityIds: region.municipalityIds.filter(isOn),
      });
    }
    return lastId ? { regionId, afterId: lastId } : null;
  },
};
