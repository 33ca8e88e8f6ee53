import {
  audience,
  audiencesWhenShown,
  isForGroups,
  sharesAudience,
  type Addressing,
  type Visibility,
} from '../accounts/audiences';
import { isGuest, municipalityOf, type Account, type User } from '../accounts/user';
import { mayInGroup } from '../groups/roles';
import { ownTeams } from '../groups/team';
import { audiencesOfPost } from '../postBase/basePost';
import { refuseUnless } from '../refusal';
import type { PostInput } from './calls';
import { definitionOf } from './definitions';
import type { Post } from './post';

/** Where the author is at home: the group's municipality, or the person's. */
export function homeOfAuthor(user: User, authorGroupId: string | null): string {
  const group = user.groups[authorGroupId ?? ''];
  return group?.officialFor ?? group?.municipalityId ?? municipalityOf(user);
}

/** Whom the post goes to, if its author may address them. An edit never changes the author. */
export function addressingOf(
  input: PostInput,
  before: Post | undefined,
  { user, region }: Account,
): Addressing {
  const { visibility } = input;
  const authorGroupId = (before ?? input).authorGroupId ?? null;
  refuseUnless(
    !authorGroupId || mayInGroup(user, authorGroupId, 'postAsGroup'),
    'forbidden',
    'authorGroupId',
  );
  refuseUnless(
    isForGroups(visibility) || mayWriteInPublic(user, authorGroupId),
    'residentsOnly',
    'visibility',
  );

  const municipalityId =
    input.municipalityId ?? before?.municipalityId ?? homeOfAuthor(user, authorGroupId);
  refuseUnless(
    mayAddressMunicipality({ visibility, municipalityId, authorGroupId }, before, { user, region }),
    'notYourMunicipality',
    'visibility',
  );

  const members =
    visibility === 'team'
      ? addressedTeam(input.teamId ?? before?.teamId, authorGroupId, user)
      : {
          groupIds: staysWithoutGroups(input, before)
            ? []
            : addressedGroups(input, authorGroupId, user),
          ...(before?.teamId && { teamId: null }),
        };
  const addressing = { ...members, visibility, municipalityId, regionId: region.id, authorGroupId };
  const isLocked = before && isAudienceLocked(before) && gainsReaders(before, addressing);
  refuseUnless(!isLocked, 'audienceLocked', 'visibility');
  definitionOf(input.type).checkAddressing?.(addressing, { input, before, user });
  return addressing;
}

/** A guest reaches the village only by speaking for a group. */
export function mayWriteInPublic(user: User, authorGroupId: string | null): boolean {
  return authorGroupId !== null || !isGuest(user);
}

export function mayAddressMunicipality(
  to: Pick<Addressing, 'visibility' | 'municipalityId' | 'authorGroupId'>,
  before: Post | undefined,
  { user, region }: Account,
): boolean {
  const { visibility, municipalityId, authorGroupId } = to;
  const home = homeOfAuthor(user, authorGroupId);
  const isLocal = visibility === 'municipality';
  // Someone who has moved away can still correct their posts, and write as their groups.
  const staysPut =
    municipalityId === before?.municipalityId && (!isLocal || before.visibility === visibility);
  const isGroupsHome = authorGroupId !== null && municipalityId === home;
  const mayChoose =
    region.municipalityIds.includes(municipalityId) && (!isLocal || municipalityId === home);
  return staysPut || isGroupsHome || mayChoose;
}

/** Comments and answers were given to the post's readers of the time. An edit may add none. */
export function isAudienceLocked(post: Post): boolean {
  const { visibility, commentCount, hasHiddenComments = false } = post;
  const hasResponses = definitionOf(post.type).hasResponses?.(post) ?? false;
  return visibility !== 'region' && (commentCount > 0 || hasHiddenComments || hasResponses);
}

function gainsReaders(before: Addressing, after: Addressing): boolean {
  const earlier = audiencesWhenShown(before);
  // A team is a part of its group.
  if (after.teamId && sharesAudience(earlier, after.groupIds.map(audience.group))) return false;
  return audiencesWhenShown(after).some((key) => !earlier.includes(key));
}

/** A post whose groups have all closed can be edited without finding it new readers. */
function staysWithoutGroups(input: PostInput, before: Post | undefined): boolean {
  return [input, before].every((one) => one?.visibility === 'groups' && !one.groupIds?.length);
}

/** What changes in a post when some of the groups that it is addressed to close. */
export function withoutGroups(
  post: Post,
  closedIds: string[],
): Pick<Post, 'groupIds' | 'audiences'> {
  const groupIds = post.groupIds.filter((id) => !closedIds.includes(id));
  return { groupIds, audiences: audiencesOfPost({ ...post, groupIds }) };
}

/** A group writes only to its own members, and a person to groups that they belong to. */
function addressedGroups(input: PostInput, authorGroupId: string | null, user: User): string[] {
  if (!isForGroups(input.visibility)) return [];
  if (authorGroupId) return [authorGroupId];
  const groupIds = [...new Set(input.groupIds)];
  const isOneForum = input.visibility !== 'groupInternal' || groupIds.length === 1;
  refuseUnless(groupIds.length > 0 && isOneForum, 'chooseGroup', 'groupIds');
  const isMemberOfAll = groupIds.every((id) => user.audiences.includes(audience.group(id)));
  refuseUnless(isMemberOfAll, 'forbidden', 'groupIds');
  return groupIds;
}

/** Only someone in a team writes to it, as themselves or as the team's group. */
function addressedTeam(
  teamId: Addressing['teamId'],
  authorGroupId: string | null,
  user: User,
): Pick<Addressing, 'groupIds' | 'teamId'> {
  const team = ownTeams(user, authorGroupId ?? undefined).find(({ id }) => id === teamId);
  refuseUnless(team, 'chooseTeam', 'teamId');
  return { groupIds: [team.groupId], teamId: team.id };
}

/** The visibility as people read it: a group's post for "groups" goes to its own members. */
export function meaningOf(visibility: Visibility, authorGroupId: string | null): Visibility {
  return authorGroupId && visibility === 'groups' ? 'groupInternal' : visibility;
}

/** Only what a group itself says in public can go on its website. */
export function suitsWebsite(post: Pick<Addressing, 'authorGroupId' | 'visibility'>): boolean {
  return post.authorGroupId !== null && !isForGroups(post.visibility);
}
