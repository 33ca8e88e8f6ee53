import { shownAuthorName, type Authored, type Byline } from '@/domain/byline';
import type { Region } from '@/domain/regions';
import { i18n } from '.';

/** A byline loses its name when the account is deleted. */
export function nameOf(byline: Authored | undefined): string {
  return (byline && shownAuthorName(byline)) ?? i18n.t('posts.formerMember');
}

/** What stands beside a guest's name, and beside nobody else's. */
export function guestLabel(byline: Byline | undefined): string | undefined {
  return byline?.authorIsGuest && i18n.t('guests.guest');
}

/** Where someone lives, or that they are a guest. */
export function homeLabel(region: Region, municipalityId: string | null): string {
  if (municipalityId === null) return i18n.t('guests.guest');
  return region.municipalityNames[municipalityId] ?? i18n.t('guests.otherRegion');
}
