import * as z from 'zod';
import { contract } from '../contract';
import { id, line, paragraphs, pictureUrl } from '../fields';
import { contactFields, mapContactFields } from './contactDetails';
import { GROUP_KINDS, GROUP_LIMITS, JOIN_MODES, type Group } from './group';
import { ROLES } from './roles';
import { websiteUrl } from './websiteUrl';

export const groupInput = z.strictObject({
  id,
  name: line(GROUP_LIMITS.name).min(1, 'required'),
  kind: z.enum(GROUP_KINDS),
  description: paragraphs(GROUP_LIMITS.description),
  joinMode: z.enum(JOIN_MODES),
  municipalityId: id.nullish(),
  websiteUrl: websiteUrl.nullish(),
  portraitImageUrl: pictureUrl.nullish(),
  contactUserId: id.nullish(),
  ...mapContactFields((field) => contactFields[field].nullish()),
});

export type GroupInput = z.output<typeof groupInput>;

const groupSave = groupInput.extend({
  /** The portrait as its editor saw it. Only what differs from it is changed. */
  base: groupInput.nullish(),
});

export type GroupSave = z.output<typeof groupSave>;

/** Founds the group, or edits its portrait when the id exists. */
export const saveGroupCall = contract('saveGroup', groupSave).returning<void>();

export const closeGroupCall = contract(
  'closeGroup',
  z.strictObject({ groupId: id }),
).returning<void>();

/** `leave` also withdraws a request. `pardon` lets a removed person join again. */
export const changeMembershipCall = contract(
  'changeMembership',
  z.discriminatedUnion('action', [
    z.strictObject({ groupId: id, action: z.enum(['join', 'leave']) }),
    z.strictObject({
      groupId: id,
      action: z.enum(['approve', 'refuse', 'remove', 'pardon']),
      userId: id,
    }),
    z.strictObject({ groupId: id, action: z.literal('setRole'), userId: id, role: z.enum(ROLES) }),
  ]),
).returning<void>();

export type MembershipChange = z.output<typeof changeMembershipCall.input>;

/** To hear of a group's public posts without joining it. */
export const followGroupCall = contract(
  'followGroup',
  z.strictObject({ groupId: id, following: z.boolean() }),
).returning<void>();

/** Whoever of these no longer waits is passed over. */
export const approveRequestsCall = contract(
  'approveRequests',
  z.strictObject({
    groupId: id,
    userIds: z.array(id).max(GROUP_LIMITS.approvalsAtOnce, 'tooMany'),
  }),
).returning<{ admittedCount: number }>();

export const teamName = line(GROUP_LIMITS.teamName).min(1, 'required');

const people = z.array(id).max(GROUP_LIMITS.teamMembers, 'tooMany').nullish();

/**
 * Creates the team, or changes it when the id exists. It names only what changes, so that two admins
 * at work on one team do not undo each other.
 */
export const saveTeamCall = contract(
  'saveTeam',
  z.strictObject({ id, groupId: id, name: teamName.nullish(), add: people, drop: people }),
).returning<void>();

export type TeamInput = z.output<typeof saveTeamCall.input>;

export const deleteTeamCall = contract(
  'deleteTeam',
  z.strictObject({ teamId: id }),
).returning<void>();

/** The groups of a person that the caller may know of. */
export const groupsOfPersonCall = contract(
  'groupsOfPerson',
  z.strictObject({ userId: id }),
).returning<{ groups: Group[] }>();
