import type { Byline } from '@/domain/byline';
import { i18n } from '.';

/** A byline loses its name when the account is deleted. */
export function nameOf(byline: Pick<Byline, 'authorName'> | undefined): string {
  return byline?.authorName ?? i18n.t('posts.formerMember');
}
