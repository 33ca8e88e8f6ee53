import type { Addressing } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { i18n } from '.';

/** Such as "Only Trumpets", for a post that goes to one of the person's teams. */
export function teamLabel(
  user: User,
  { visibility, teamId }: Pick<Addressing, 'visibility' | 'teamId'>,
): string | undefined {
  const name = visibility === 'team' ? user.teams?.[teamId ?? '']?.name : undefined;
  return name && i18n.t('teams.only', { name });
}
