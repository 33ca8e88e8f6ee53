import { isForGroups, type Addressing } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { Post } from '@/domain/posts/post';
import { i18n } from '.';

/** Such as "Only Trumpets", for a post that goes to one of the person's teams. */
export function teamLabel(
  user: User,
  { visibility, teamId }: Pick<Addressing, 'visibility' | 'teamId'>,
): string | undefined {
  const name = visibility === 'team' ? user.teams?.[teamId ?? '']?.name : undefined;
  return name && i18n.t('teams.only', { name });
}

/** For a row: a public post's municipality, or that only members or a team read it. */
export function reachLabel(user: User, post: Post): string {
  if (!isForGroups(post.visibility)) return post.municipalityName;
  return teamLabel(user, post) ?? i18n.t('composer.visibilities.groupInternal');
}
