import type { Merge, Versions } from '../merge';
import { refuseUnless } from '../refusal';
import { municipalityName, type Region } from '../regions';
import { termsOf } from '../searchTerms';
import { nameKeys } from '../words';
import type { GroupInput } from './calls';
import { mapContactFields } from './contactDetails';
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
    nameTerms: termsOf(name),
    name,
    kind,
    description,
    joinMode,
    municipalityId,
    municipalityName: municipalityName(region, municipalityId),
    websiteUrl: input.websiteUrl || null,
    ...mapContactFields((field) => input[field] || null),
    portraitImageUrl: input.portraitImageUrl ?? null,
    contactUserId: input.contactUserId ?? null,
    ...(input.contactUserId && { contactHasLeft: false }),
  };
}

/** The edit as it would have been made on the stored portrait. */
export function mergedPortrait(versions: Versions<GroupInput>, merge: Merge): GroupInput {
  const field = merge.fieldsOf(versions);
  const { id, municipalityId: place } = versions.stored;
  return {
    id,
    name: field('name', ({ name }) => name),
    kind: field('kind', ({ kind }) => kind),
    municipalityId: field('municipality', ({ municipalityId }) => municipalityId ?? place),
    description: field('description', ({ description }) => description),
    joinMode: field('joinMode', ({ joinMode }) => joinMode),
    websiteUrl: field('website', ({ websiteUrl }) => websiteUrl || null),
    ...mapContactFields((name) => field(name, (portrait) => portrait[name] || null)),
    portraitImageUrl: field('picture', ({ portraitImageUrl }) => portraitImageUrl ?? null),
    contactUserId: field('contact', ({ contactUserId }) => contactUserId ?? null),
  };
}
