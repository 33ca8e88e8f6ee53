/** What the composer remembers on this device, in place of settings. */
import { isGuest, type User } from '@/domain/accounts/user';
import { groupsSpokenFor } from '@/domain/groups/group';
import { ownTeams } from '@/domain/groups/team';
import type { Section } from '@/domain/postBase/basePost';
import { isUrgent, usualReaders, type PostForm } from '@/domain/posts/form';
import { sectionOf } from '@/domain/posts/post';
import { inBackground } from '@/lib/failures';
import { accountFolder, readStored, writeStored } from '@/lib/sync/storedJson';

type Readers = Pick<PostForm, 'visibility' | 'teamId'>;

interface LastChoices {
  /** By section, since a clerk who writes the council's news still sells her own bicycle. */
  authors: Partial<Record<Section, string | null>>;
  readersByGroup: Record<string, Readers>;
}

const fileOf = (user: User): string => `${accountFolder(user.id)}/composer.json`;

function lastChoices(user: User): LastChoices {
  return readStored<LastChoices>(fileOf(user)) ?? { authors: {}, readersByGroup: {} };
}

/** An edit, a forum and an alert each dictate author and readers, so they set no habit. */
export function rememberChoices(user: User, form: PostForm): void {
  if (form.original || form.forumId || isUrgent(form)) return;
  const { authorGroupId, teamId } = form;
  const visibility = form.visibility === 'groupInternal' ? 'groups' : form.visibility;
  const choices = lastChoices(user);
  choices.authors[sectionOf(form.type)] = authorGroupId;
  if (authorGroupId) choices.readersByGroup[authorGroupId] = { visibility, teamId };
  inBackground(writeStored(fileOf(user), choices));
}

/** A clerk who is a guest starts as her office, since in her own name she reaches only its members. */
export function lastAuthorIn(section: Section, user: User): string | null {
  const [office] = isGuest(user) ? groupsSpokenFor(user.groups) : [];
  const last = lastChoices(user).authors[section];
  return last === undefined ? (office?.id ?? null) : last;
}

/** The readers with which a post by that group, or by the person, starts. */
export function usualReadersOf(user: User, authorGroupId: string | null): Readers {
  if (!authorGroupId) return { visibility: usualReaders(user).visibility, teamId: null };
  const last = lastChoices(user).readersByGroup[authorGroupId];
  if (last?.visibility !== 'team')
    return { visibility: last?.visibility ?? user.defaultVisibility, teamId: null };
  const isStillInTeam = ownTeams(user, authorGroupId).some(({ id }) => id === last.teamId);
  return isStillInTeam ? last : { visibility: 'groups', teamId: null };
}
