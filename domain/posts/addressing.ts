import type { Account } from '../accounts/user';
import { audience, type Addressing } from '../audiences';
import { refuseUnless } from '../refusal';
import type { PostInput } from './calls';
import type { Post, Visibility } from './post';

export function isForGroups(visibility: Visibility): boolean {
  return visibility === 'groups' || visibility === 'groupInternal';
}

/** Whom the post goes to, if its author may address them. */
export function addressingOf(
  input: PostInput,
  before: Post | undefined,
  { user, region }: Account,
): Addressing {
  const { visibility } = input;
  const municipalityId = input.municipalityId ?? before?.municipalityId ?? user.homeMunicipalityId;
  const allowed =
    visibility === 'municipality' ? [user.homeMunicipalityId] : region.municipalityIds;
  refuseUnless(allowed.includes(municipalityId), 'notYourMunicipality', 'visibility');

  const groupIds = isForGroups(visibility) ? [...new Set(input.groupIds)] : [];
  refuseUnless(visibility !== 'groups' || groupIds.length > 0, 'chooseGroup', 'groupIds');
  refuseUnless(visibility !== 'groupInternal' || groupIds.length === 1, 'chooseGroup', 'groupIds');
  const isMemberOfAll = groupIds.every((id) => user.audiences.includes(audience.group(id)));
  refuseUnless(isMemberOfAll, 'forbidden', 'groupIds');

  // What members wrote among themselves must not reach others through an edit of the post.
  if (before && isForGroups(before.visibility) && before.commentCount > 0) {
    const staysAmongThem = groupIds.every((id) => before.groupIds.includes(id));
    refuseUnless(isForGroups(visibility) && staysAmongThem, 'audienceLocked', 'visibility');
  }
  return { visibility, municipalityId, groupIds, regionId: region.id, authorGroupId: null };
}
