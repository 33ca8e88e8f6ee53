import * as z from 'zod';
import { contract } from '../contract';
import { DAY } from '../durations';
import { id, paragraphs } from '../fields';
import { isRefusal, type Refusal } from '../refusal';
import { withoutInvisible } from '../text';
import { JOIN_MODES, type Group, type JoinMode } from './group';

export const INVITATION = {
  /** Without the characters that are mistaken for each other, such as 0 and O. */
  alphabet: '23456789ABCDEFGHJKMNPQRSTVWXYZ',
  length: 10,
  lifetime: 30 * DAY,
  /** Wrong codes by one account or for one number. */
  missesHourly: 10,
  /** Wrong codes from one network, which may be a whole rehearsal room's. */
  networkMissesHourly: 100,
};

/** `invitations/{groupId}`: a group has one at a time, and no client reads it. */
export interface Invitation {
  groupId: string;
  code: string;
  endsAt: number;
  /** Whether it admits at once. Until an admin chooses, it does as the group does. */
  joinMode: JoinMode | null;
}

/** What an admin passes on. */
export interface SharedInvitation extends Pick<Invitation, 'code' | 'endsAt'> {
  url: string;
  joinMode: JoinMode;
}

/** What anyone with the code may know. */
export type InvitingGroup = Pick<
  Group,
  'id' | 'name' | 'kind' | 'description' | 'municipalityName' | 'joinMode'
>;

const CODE_IN_LINK = /invitation\/([\w-]+)/i;
const LONGEST_PASTED_MESSAGE = 1000;

/** Takes the code however it was typed, and also the pasted link or the whole message. */
export const invitationCode = paragraphs(LONGEST_PASTED_MESSAGE)
  .min(1, 'required')
  .overwrite((typed) =>
    withoutInvisible(CODE_IN_LINK.exec(typed)?.[1] ?? typed)
      .replace(/[\s\p{P}]/gu, '')
      .toUpperCase(),
  )
  .length(INVITATION.length, 'invitationUnknown');

/** The reasons for which a code leads nowhere. */
export function isDeadInvitation(error: unknown): error is Refusal {
  return isRefusal(error, 'invitationUnknown', 'invitationExpired', 'groupFrozen');
}

/** In two halves, to be read out. */
export function formatCode(code: string): string {
  const half = INVITATION.length / 2;
  return `${code.slice(0, half)}-${code.slice(half)}`;
}

/** The same path leads to the app's screen and to the public page. */
export function invitationLink(code: string): `/invitation/${string}` {
  return `/invitation/${code}`;
}

/** The group's invitation, made anew if it has none that is valid. `rotate` ends the old one. */
export const invitationCall = contract(
  'invitation',
  z.strictObject({
    groupId: id,
    rotate: z.boolean().nullish(),
    joinMode: z.enum(JOIN_MODES).nullish(),
  }),
).returning<SharedInvitation>();

export type InvitationRequest = z.input<typeof invitationCall.input>;

export const codeInput = z.strictObject({ code: invitationCode });

/** It needs no account. */
export const previewInvitationCall = contract(
  'previewInvitation',
  codeInput,
).returning<InvitingGroup>();

export const acceptInvitationCall = contract('acceptInvitation', codeInput).returning<void>();
