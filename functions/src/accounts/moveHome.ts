import { FieldValue } from 'firebase-admin/firestore';
import { audiencesOfUser, isSelected } from '@/domain/accounts/audiences';
import { moveHomeCall, nextMoveAt } from '@/domain/accounts/changes';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { profiles, users } from '../core/collections';
import { enqueue } from '../core/jobs';
import { transact } from '../core/transaction';
import { pushTokens } from '../notifications/pushTokens';
import { restampBylines } from '../people/restampBylines';
import { followAccessLoss } from '../posts/postAreas';
import { findHome, readRegion } from '../regions/lookUp';

/** It also makes a guest a resident. */
export const moveHome = residentCall(
  moveHomeCall,
  async ({ postalCode, municipalityId }, { user: { id }, now }) => {
    const { id: homeMunicipalityId, regionId } = await findHome(postalCode, municipalityId);
    const region = await readRegion(regionId);
    await transact(async (tx) => {
      const before = await tx.get(users().doc(id));
      refuseUnless(before?.phoneVerified, 'notVerified');
      if (before.homeMunicipalityId === homeMunicipalityId)
        return tx.update(users().doc(id), { postalCode });
      refuseUnless(now >= nextMoveAt(before), 'movedRecently', 'postalCode');

      const { hostMunicipalityId, ...lasting } = before;
      const user = {
        ...lasting,
        postalCode,
        homeMunicipalityId,
        regionId,
        movedAt: now,
        waste: null,
      };
      const isOn = (one: string): boolean => regionId !== before.regionId || isSelected(user, one);
      tx.set(users().doc(id), {
        ...user,
        audiences: audiencesOfUser(user, region),
        selectedMunicipalityIds: region.municipalityIds.filter(isOn),
      });
      tx.update(profiles().doc(id), {
        municipalityId: homeMunicipalityId,
        hostMunicipalityId: FieldValue.delete(),
        regionId,
        // A guest was never asked whether to be listed.
        ...(hostMunicipalityId && { directoryOptOut: true }),
      });
      for (const { ref } of await tx.query(pushTokens().where('userId', '==', id))) {
        tx.update(ref, { municipalityId: homeMunicipalityId });
      }
      if (hostMunicipalityId) enqueue(tx, restampBylines, { userId: id });
      followAccessLoss(tx, { userId: id });
    });
  },
);
