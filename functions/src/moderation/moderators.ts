import { audience, isModeratorsAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { caseIdOf } from '@/domain/moderation/case';
import { refuseUnless } from '@/domain/refusal';
import { readModeratorIds, readQueue } from '../cases/cases';
import { cases } from '../cases/collections';
import { municipalities, users } from '../core/collections';
import { enqueue } from '../core/jobs';
import { pagedJob } from '../core/paging';
import { transact, type Transaction } from '../core/transaction';
import { readRegion } from '../regions/lookUp';

/** For the operator's command. No call grants or withdraws the role. */
export function appointModerator(userId: string, municipalityId: string): Promise<void> {
  return setOffice(userId, municipalityId, true);
}

export function dismissModerator(userId: string, municipalityId: string): Promise<void> {
  return setOffice(userId, municipalityId, false);
}

function setOffice(userId: string, municipalityId: string, isHeld: boolean): Promise<void> {
  return transact(async (tx) => {
    const user = await tx.get(users().doc(userId));
    refuseUnless(user?.phoneVerified, 'notFound', 'userId');
    refuseUnless(await tx.get(municipalities().doc(municipalityId)), 'notFound', 'municipalityId');

    const office = audience.moderators(municipalityId);
    const others = user.audiences.filter((key) => key !== office);
    const audiences = isHeld ? [...others, office] : others;
    const role = audiences.some(isModeratorsAudience) ? 'moderator' : 'resident';
    tx.update(users().doc(userId), { audiences, role });
    enqueue(tx, reassignCases, { office });
    if (isHeld) await unquoteOwnCase(tx, userId);
  });
}

/** A new moderator can read the case about themselves, whose excerpt would name the reporter. */
async function unquoteOwnCase(tx: Transaction, userId: string): Promise<void> {
  const ref = cases().doc(caseIdOf({ targetType: 'user', targetId: userId }));
  if (await tx.get(ref)) tx.update(ref, { excerpt: '' });
}

/** Call it when someone who may be a moderator is suspended, comes back or leaves. */
export function reassignCasesOf(tx: Transaction, { audiences }: User): void {
  audiences
    .filter(isModeratorsAudience)
    .forEach((office) => enqueue(tx, reassignCases, { office }));
}

/** Hands a municipality's cases to the region when its last moderator goes, and back again. */
export const reassignCases = pagedJob({
  name: 'reassignCases',
  over: ({ office }: { office: string }) => cases().where('audiences', 'array-contains', office),
  async visit(docs, _, { tx }) {
    await Promise.all(
      docs.map(async (doc) =>
        tx.update(doc.ref, await readQueue(doc.data(), doc.data().authorUserId)),
      ),
    );
  },
});

/** Whose moderators decide the municipality's cases. */
export async function whoModerates(
  municipalityId: string,
): Promise<'municipality' | 'region' | 'nobody'> {
  if ((await readModeratorIds(municipalityId)).length > 0) return 'municipality';
  const municipality = (await municipalities().doc(municipalityId).get()).data();
  refuseUnless(municipality, 'notFound', 'municipalityId');
  const { municipalityIds } = await readRegion(municipality.regionId);
  const inRegion = await Promise.all(municipalityIds.map(readModeratorIds));
  return inRegion.flat().length > 0 ? 'region' : 'nobody';
}
