import { audiencesOfUser } from '@/domain/accounts/audiences';
import { profileName } from '@/domain/accounts/profile';
import { FIRST_SESSION } from '@/domain/accounts/sessions';
import { checkGuestPostalCode, type SignUpDetails } from '@/domain/accounts/signIn';
import type { DeviceSession, Profile, User } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { DEFAULT_LANGUAGE } from '@/domain/language';
import { chooseHome } from '@/domain/regions';
import { profiles, users } from '../core/collections';
import type { Context } from '../core/services';
import type { Transaction } from '../core/transaction';
import { inheritFromNumber } from '../moderation/formerNumbers';
import { phoneNumberRef } from '../people/phoneNumbers';
import { municipalitiesWith, readRegion } from '../regions/lookUp';

export type Newcomer = Pick<
  User,
  | 'firstName'
  | 'lastName'
  | 'postalCode'
  | 'homeMunicipalityId'
  | 'hostMunicipalityId'
  | 'regionId'
  | 'language'
> &
  Pick<Profile, 'directoryOptOut'>;

/** A resident, or a guest of `host` if no region has their postal code. */
export async function newcomerWith(
  details: SignUpDetails,
  host: Group | undefined,
): Promise<Newcomer> {
  const { firstName, lastName, postalCode } = details;
  const language = details.language ?? DEFAULT_LANGUAGE;
  const directoryOptOut = details.directoryOptOut ?? false;
  const person = { firstName, lastName, postalCode, language, directoryOptOut };
  const candidates = await municipalitiesWith(postalCode);
  if (host && candidates.length === 0) {
    checkGuestPostalCode(postalCode);
    const { regionId, municipalityId: hostMunicipalityId } = host;
    return {
      ...person,
      directoryOptOut: false,
      homeMunicipalityId: null,
      hostMunicipalityId,
      regionId,
    };
  }
  const home = chooseHome(candidates, details.municipalityId);
  return { ...person, homeMunicipalityId: home.id, regionId: home.regionId };
}

export async function createResident(
  tx: Transaction,
  { phone, newcomer, session }: { phone: string; newcomer: Newcomer; session: DeviceSession },
  { services, now }: Context,
): Promise<User> {
  const { directoryOptOut, ...details } = newcomer;
  const { homeMunicipalityId, hostMunicipalityId, regionId } = details;
  const region = await readRegion(regionId);
  const { id } = users().doc();
  const user: User = {
    ...details,
    id,
    phoneVerified: true,
    phone,
    sessions: { [FIRST_SESSION]: session },
    activeAt: now,
    suspended: await inheritFromNumber({ ...details, id }, phone, { tx, services, now }),
    role: 'resident',
    audiences: audiencesOfUser({ id, homeMunicipalityId, audiences: [] }, region),
    groups: {},
    selectedMunicipalityIds: region.municipalityIds,
    defaultVisibility: 'region',
    createdAt: now,
    deletedAt: null,
  };
  tx.set(users().doc(id), user);
  tx.set(profiles().doc(id), {
    id,
    ...profileName(details),
    photoUrl: null,
    bio: '',
    directoryOptOut,
    municipalityId: homeMunicipalityId,
    ...(hostMunicipalityId && { hostMunicipalityId }),
    regionId,
  });
  tx.set(phoneNumberRef(phone), { phone, userId: id });
  return user;
}
