import * as z from 'zod';
import { contract } from '../contract';
import { id, line, pictureUrl } from '../fields';
import { GROUP_LIMITS } from '../groups/group';
import { UPLOAD_LIMITS } from '../uploads';
import { DEPENDANT_LIMITS, type Enrolment } from './dependants';
import { MAX_DEVICE_NAME_LENGTH } from './sessions';

export const deviceName = line(MAX_DEVICE_NAME_LENGTH);

/** A caller whose ID token names no session gets a session of its own, and a `token` for it. */
export const renewSessionCall = contract(
  'renewSession',
  z.strictObject({ device: deviceName.nullish() }),
).returning<{ sessionId: string; token?: string }>();

export const endSessionCall = contract('endSession', z.strictObject({})).returning<void>();

export const endOtherSessionsCall = contract(
  'endOtherSessions',
  z.strictObject({}),
).returning<void>();

export const isAccountDeletedCall = contract(
  'isAccountDeleted',
  z.strictObject({ userId: id }),
).returning<{ isDeleted: boolean }>();

export const dependantForm = z.strictObject({
  firstName: line(DEPENDANT_LIMITS.firstName).min(1, 'required'),
  groupIds: z.array(id).max(GROUP_LIMITS.groupsOfPerson, 'tooMany'),
  teamIds: z.array(id).max(DEPENDANT_LIMITS.teams, 'tooMany'),
});

/** Adds the dependant to the caller's list, or replaces the one with that id. */
export const saveDependantCall = contract(
  'saveDependant',
  dependantForm.extend({ id }),
).returning<void>();

export const removeDependantCall = contract(
  'removeDependant',
  z.strictObject({ id }),
).returning<void>();

/** For the group's admins. */
export const listEnrolmentsCall = contract(
  'listEnrolments',
  z.strictObject({ groupId: id }),
).returning<{ enrolments: Enrolment[] }>();

/** A media store cannot list its files, so the app tells the server of each one that it uploads. */
export const reportUploadsCall = contract(
  'reportUploads',
  z.strictObject({ urls: z.array(pictureUrl).max(UPLOAD_LIMITS.perReport, 'tooMany') }),
).returning<void>();
