import { audience } from '@/domain/accounts/audiences';
import { saveGroupCall, type GroupInput, type GroupSave } from '@/domain/groups/calls';
import { groupInputOf } from '@/domain/groups/form';
import { GROUP_LIMITS, type Group } from '@/domain/groups/group';
import { activeRole } from '@/domain/groups/membership';
import { mergedPortrait, portraitOf, type Portrait } from '@/domain/groups/portrait';
import { mergeOrRefuse } from '@/domain/merge';
import { refuseUnless } from '@/domain/refusal';
import { saveThreadOf } from '../chat/threads';
import { residentCall, type ResidentContext } from '../core/callable';
import { groups, municipalities } from '../core/collections';
import { enqueue } from '../core/jobs';
import { membershipRef } from '../core/memberships';
import { wasDeleted } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { swapPictures } from '../pictures/pictures';
import { readRegion } from '../regions/lookUp';
import { readGroupFor } from './access';
import { admitWaiting } from './requests';
import { restampCopies } from './restampCopies';
import { setStanding } from './setStanding';

export const saveGroup = residentCall(
  saveGroupCall,
  (input, context) =>
    transact(async (tx) => {
      const exists = (await tx.get(groups().doc(input.id))) !== undefined;
      const { id, name } = await (exists ? editGroup : foundGroup)(tx, input, context);
      await saveThreadOf(tx, { kind: 'group', id, groupId: id, name }, context.now);
    }),
  { hourlyLimit: GROUP_LIMITS.savesHourly },
);

async function foundGroup(
  tx: Transaction,
  input: GroupInput,
  context: ResidentContext,
): Promise<Group> {
  const { user, now } = context;
  refuseUnless(user.homeMunicipalityId, 'residentsOnly');
  const ref = groups().doc(input.id);
  // Whoever took a closed group's id would hold its audience, and read what was written to it.
  refuseUnless(!(await wasDeleted(tx, ref)), 'notFound');
  const group: Group = {
    ...portraitOf(input, await readRegion(user.regionId), user.homeMunicipalityId),
    id: input.id,
    regionId: user.regionId,
    audiences: [audience.group(input.id)],
    contactUserId: user.id,
    officialFor: null,
    memberCount: 0,
    ownerCount: 0,
    createdAt: now,
  };
  await refuseTakenName(tx, group);
  swapPictures(tx, { before: [], after: picturesIn(group) }, context);
  tx.set(ref, group);
  const after = { state: 'active', role: 'owner' } as const;
  await setStanding(tx, { group, userId: user.id, before: undefined, after }, context);
  return group;
}

async function editGroup(
  tx: Transaction,
  { base, ...edited }: GroupSave,
  context: ResidentContext,
): Promise<Group> {
  const groupId = edited.id;
  const before = await readGroupFor(tx, groupId, context.user, 'administer');
  const stored = groupInputOf(before);
  const input = mergeOrRefuse(mergedPortrait, { base: base ?? stored, edited, stored });
  const portrait = portraitOf(input, await readRegion(before.regionId), before.municipalityId);
  if (portrait.sortKey !== before.sortKey || portrait.municipalityId !== before.municipalityId) {
    await refuseTakenName(tx, portrait);
  }
  if (portrait.contactUserId) {
    const contact = await tx.get(membershipRef(groupId, portrait.contactUserId));
    refuseUnless(activeRole(contact), 'notAMember', 'contactUserId');
  }
  swapPictures(tx, { before: picturesIn(before), after: picturesIn(portrait) }, context);
  tx.update(groups().doc(groupId), portrait);
  const group = { ...before, ...portrait };
  restampCopies(tx, before, group);
  if (group.joinMode === 'open' && before.joinMode !== 'open')
    enqueue(tx, admitWaiting, { groupId });
  return group;
}

async function refuseTakenName(
  tx: Transaction,
  { municipalityId, sortKey }: Portrait,
): Promise<void> {
  // No commit depends on a query's result, so those who name a group here take turns.
  await tx.get(municipalities().doc(municipalityId));
  tx.touch(municipalities().doc(municipalityId));
  const local = groups().where('municipalityId', '==', municipalityId);
  const namesakes = await tx.query(local.where('sortKey', '==', sortKey));
  refuseUnless(namesakes.length === 0, 'groupNameTaken', 'name');
}

function picturesIn({ portraitImageUrl }: Portrait): string[] {
  return portraitImageUrl ? [portraitImageUrl] : [];
}
