/** Copies memberships and teams into the user document, where rules and calls read them. */
import { FieldValue } from 'firebase-admin/firestore';
import { audience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { threadIdOf } from '@/domain/chat/thread';
import { GROUP_LIMITS, municipalitiesSpokenFor, type OwnGroup } from '@/domain/groups/group';
import { roleMay } from '@/domain/groups/roles';
import type { Team } from '@/domain/groups/team';
import { refuseUnless } from '@/domain/refusal';
import { skipHistory } from '../chat/chatStates';
import { memberships, users } from '../core/collections';
import { membershipRef } from '../core/memberships';
import type { Transaction } from '../core/transaction';
import { declineForNewMember } from '../events/absences';
import { endEnrolments } from '../people/dependants';

function presence(value: string, isPresent: boolean): FieldValue {
  return isPresent ? FieldValue.arrayUnion(value) : FieldValue.arrayRemove(value);
}

/** Adds the group to the person's user document, or without an `entry` removes it. */
export async function setOwnGroup(
  tx: Transaction,
  userId: string,
  groupId: string,
  entry: OwnGroup | undefined,
): Promise<void> {
  const userRef = users().doc(userId);
  const user = await tx.get(userRef);
  if (!user) return;

  const isMember = entry !== undefined;
  const others = Object.entries(user.groups).filter(([id]) => id !== groupId);
  refuseUnless(others.length < GROUP_LIMITS.groupsOfPerson || !isMember, 'tooManyGroups');
  if (isMember && !user.groups[groupId]) await welcome(tx, 'group', groupId, [user]);
  const groups = { ...Object.fromEntries(others), ...(entry && { [groupId]: entry }) };
  const speaksFor = municipalitiesSpokenFor(groups);
  tx.update(userRef, {
    groups,
    speaksFor: speaksFor.length > 0 ? speaksFor : FieldValue.delete(),
    audiences: presence(audience.group(groupId), isMember),
  });
  if (!isMember) endEnrolments(tx, user, { groupId });
  const isEditor = roleMay(entry?.role, 'postAsGroup');
  if (isEditor !== user.audiences.includes(audience.editors(groupId))) {
    tx.update(userRef, { audiences: presence(audience.editors(groupId), isEditor) });
  }
}

export async function setInTeam(
  tx: Transaction,
  team: Team,
  userIds: string[],
  isIn: boolean,
): Promise<void> {
  const [people, members] = await Promise.all([
    tx.getAll(userIds.map((id) => users().doc(id))),
    tx.getAll(userIds.map((id) => membershipRef(team.groupId, id))),
  ]);
  const { id, groupId, name } = team;
  const found = people.filter((user) => user !== undefined);
  if (isIn)
    await welcome(
      tx,
      'team',
      id,
      found.filter((user) => !user.audiences.includes(audience.team(id))),
    );
  const access = {
    audiences: presence(audience.team(id), isIn),
    [`teams.${id}`]: isIn ? { id, groupId, name } : FieldValue.delete(),
  };
  const teamIds = presence(id, isIn);
  for (const user of found) {
    tx.update(users().doc(user.id), access);
    if (!isIn) endEnrolments(tx, user, { teamId: id });
  }
  members.forEach((member) => member && tx.update(memberships().doc(member.id), { teamIds }));
}

/** Newcomers find the chat read, and the dates of their absences declined. */
async function welcome(
  tx: Transaction,
  kind: 'group' | 'team',
  id: string,
  newcomers: User[],
): Promise<void> {
  await skipHistory(
    tx,
    threadIdOf[kind](id),
    newcomers.map((user) => user.id),
  );
  newcomers.forEach((user) => declineForNewMember(tx, user, audience[kind](id)));
}
