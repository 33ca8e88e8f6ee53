import { refuseUnless } from '../refusal';
import { municipalityName, type Region } from '../regions';
import { nameKeys } from '../words';
import type { GroupInput } from './calls';
import type { Group } from './group';

/** What a group's admins decide about it. */
export type Portrait = Omit<
  Group,
  'id' | 'regionId' | 'audiences' | 'officialFor' | 'memberCount' | 'ownerCount' | 'createdAt'
>;

export function portraitOf(input: GroupInput, region: Region, usualPlaceId: string): Portrait {
  const { name, kind, description, joinMode } = input;
  const municipalityId = input.municipalityId ?? usualPlaceId;
  const isInRegion = region.municipalityIds.includes(municipalityId);
  refuseUnless(isInRegion, 'chooseMunicipality', 'municipalityId');
  return {
    ...nameKeys(name),
    name,
    kind,
    description,
    joinMode,
    municipalityId,
    municipalityName: municipalityName(region, municipalityId),
    websiteUrl: input.websiteUrl || null,
    portraitImageUrl: input.portraitImageUrl ?? null,
    contactUserId: input.contactUserId ?? null,
    ...(input.contactUserId && { contactHasLeft: false }),
  };
}
