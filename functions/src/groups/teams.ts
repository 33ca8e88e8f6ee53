import { threadIdOf } from '@/domain/chat/thread';
import { dotted } from '@/domain/dotted';
import { deleteTeamCall, saveTeamCall } from '@/domain/groups/calls';
import { GROUP_LIMITS } from '@/domain/groups/group';
import { activeRole } from '@/domain/groups/membership';
import { revisedTeam, type Team } from '@/domain/groups/team';
import { refuseUnless } from '@/domain/refusal';
import { removeThread, saveThreadOf } from '../chat/threads';
import { residentCall } from '../core/callable';
import { posts, teams } from '../core/collections';
import { enqueue, type JobKind } from '../core/jobs';
import { membershipRef, teamsOf } from '../core/memberships';
import { countOf } from '../core/paging';
import { deleteForGood, wasDeleted } from '../core/sends';
import { transact, type Transaction } from '../core/transaction';
import { removePost } from '../posts/deletePost';
import { readGroupFor } from './access';
import { clearUpAfterMember } from './forgetForum';
import { notifyOfGroup } from './notices';
import { setInTeam } from './ownGroups';

export const saveTeam = residentCall(saveTeamCall, (input, { user, now }) =>
  transact(async (tx) => {
    const group = await readGroupFor(tx, input.groupId, user, 'administer');
    const ref = teams().doc(input.id);
    const before = await tx.get(ref);
    refuseUnless(before ? before.groupId === group.id : !(await wasDeleted(tx, ref)), 'notFound');
    if (!before) await refuseTooManyTeams(group.id);

    const team = revisedTeam(input, before);
    if (team.sortKey !== before?.sortKey) await refuseTakenName(tx, team);
    const idsBefore = before?.memberIds ?? [];
    const added = team.memberIds.filter((id) => !idsBefore.includes(id));
    const dropped = idsBefore.filter((id) => !team.memberIds.includes(id));
    const newcomers = await tx.getAll(added.map((id) => membershipRef(group.id, id)));
    refuseUnless(newcomers.every(activeRole), 'notAMember');

    await setInTeam(tx, team, team.name === before?.name ? added : team.memberIds, true);
    await setInTeam(tx, team, dropped, false);
    dropped.forEach((userId) => clearUpAfterMember(tx, group.id, userId));
    const named = { id: group.id, name: dotted(team.name, group.name) };
    notifyOfGroup(
      tx,
      named,
      'droppedFromTeam',
      dropped.filter((id) => id !== user.id),
    );
    await saveThreadOf(tx, { ...team, kind: 'team' }, now);
    tx.set(ref, team);
  }),
);

async function refuseTooManyTeams(groupId: string): Promise<void> {
  refuseUnless((await countOf(teamsOf(groupId))) < GROUP_LIMITS.teams, 'tooManyTeams');
}

async function refuseTakenName(tx: Transaction, { groupId, sortKey }: Team): Promise<void> {
  const namesakes = await tx.query(teamsOf(groupId).where('sortKey', '==', sortKey));
  refuseUnless(namesakes.length === 0, 'teamNameTaken', 'name');
}

export const deleteTeam = residentCall(deleteTeamCall, ({ teamId }, { user, now }) =>
  transact(async (tx) => {
    const team = await tx.get(teams().doc(teamId));
    refuseUnless(team, 'notFound');
    await readGroupFor(tx, team.groupId, user, 'administer');
    await disbandTeam(tx, team, now);
  }),
);

export async function disbandTeam(tx: Transaction, team: Team, now: number): Promise<void> {
  await setInTeam(tx, team, team.memberIds, false);
  removeThread(tx, threadIdOf.team(team.id));
  deleteForGood(tx, teams().doc(team.id), now);
  enqueue(tx, clearUpAfterTeam, { teamId: team.id });
}

/** Removing a post takes several writes. */
const POSTS_AT_A_TIME = 50;

/** Nobody is left to read a deleted team's posts, or to delete them. */
export const clearUpAfterTeam: JobKind<{ teamId: string }> = {
  name: 'clearUpAfterTeam',
  async step({ teamId }, { tx, now }) {
    const found = await tx.query(posts().where('teamId', '==', teamId).limit(POSTS_AT_A_TIME));
    found.forEach((post) => removePost(tx, post.data(), now));
    return found.length > 0 ? { teamId } : null;
  },
};

export async function leaveTeams(tx: Transaction, groupId: string, userId: string): Promise<void> {
  const joined = await tx.query(teamsOf(groupId).where('memberIds', 'array-contains', userId));
  for (const team of joined) {
    tx.update(team.ref, { memberIds: team.data().memberIds.filter((id) => id !== userId) });
    await setInTeam(tx, team.data(), [userId], false);
  }
}
