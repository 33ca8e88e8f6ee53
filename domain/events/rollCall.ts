/** What an event's organisers see: everyone who is asked or has answered, children included. */
import * as z from 'zod';
import {
  audience,
  audiencesWhenShown,
  isMemberAudience,
  sharesAudience,
} from '../accounts/audiences';
import { fullName, type Dependant, type User } from '../accounts/user';
import { contract } from '../contract';
import { id } from '../fields';
import { mayInGroup, type Permission } from '../groups/roles';
import { isGoing, type AttendanceState } from '../participants';
import { mayManage } from '../postBase/basePost';
import { audiencesOfDependant } from '../accounts/dependants';
import { isAskedTo, partyOf, stateOf } from './agenda';
import { isInParty, NO_ANSWER, NOBODY, type Answer, type Party } from './answer';
import { answerInput, daySpan } from './calls';
import type { EventPost } from './eventPost';

export const TICKS_AT_ONCE = 200;

export interface RollCallEntry {
  id: string;
  /** Who answers. For a dependant, that is their parent. */
  userId: string;
  userName: string;
  dependantId: string | null;
  name: string;
  state: AttendanceState | 'unanswered';
  /** Counted on the first entry of their party. */
  extraGuests: number;
  reason: string;
  isPresent: boolean;
}

const ofEvent = z.strictObject({ postId: id });

export const rollCallCall = contract('rollCall', ofEvent).returning<{ entries: RollCallEntry[] }>();

/** Notifies the members who have not answered, once a day at most. */
export const remindUnansweredCall = contract('remindUnanswered', ofEvent).returning<{
  remindedCount: number;
}>();

export const answerForMemberCall = contract(
  'answerForMember',
  answerInput.extend({ userId: id }),
).returning<{ state: AttendanceState }>();

export const markPresentCall = contract(
  'markPresent',
  ofEvent.extend({
    people: z
      .array(z.strictObject({ userId: id, dependantId: id.nullish() }))
      .max(TICKS_AT_ONCE, 'tooMany'),
    present: z.boolean(),
  }),
).returning<void>();

const format = z.enum(['csv', 'html']);

const tableInput = z.discriminatedUnion('table', [
  ofEvent.extend({ table: z.enum(['participants', 'helpers']), format }),
  z.strictObject({ table: z.literal('members'), groupId: id, format }),
  daySpan.extend({ table: z.literal('attendance'), groupId: id, format }),
]);

export type TableInput = z.output<typeof tableInput>;

export const exportTableCall = contract('exportTable', tableInput).returning<{
  fileName: string;
  text: string;
}>();

/** The same test that `organises` makes in firestore.rules. */
export function organises(user: User, post: EventPost): boolean {
  const isInside = post.groupIds.some((groupId) => mayInGroup(user, groupId, 'takePart'));
  return mayManage(user, post) && (post.visibility !== 'groups' || isInside);
}

/** The groups, or the team, whose members are asked to answer. */
export function askedAudiences(post: EventPost): string[] {
  return audiencesWhenShown(post).filter(isMemberAudience);
}

/** Those of them in whose group the person has that permission. */
export function askedAudiencesOpenTo(
  user: User,
  post: EventPost,
  permission: Permission,
): string[] {
  const groupIds = [post.authorGroupId ?? [], post.groupIds].flat();
  const open = groupIds.filter((groupId) => mayInGroup(user, groupId, permission));
  if (post.visibility === 'team') return open.length > 0 ? askedAudiences(post) : [];
  return askedAudiences(post).filter((key) => open.map(audience.group).includes(key));
}

interface Reply {
  answer?: Answer;
  present?: Party;
  reason?: string;
}

/**
 * A person and their dependants. Any member can put an event before a group, so only the group's
 * editors see a child who is merely enrolled. Other organisers see those who come.
 */
export function entriesOfFamily(
  person: User,
  { answer = NO_ANSWER, present = NOBODY, reason = '' }: Reply,
  { post, viewer }: { post: EventPost; viewer: User },
): RollCallEntry[] {
  const state = stateOf(person, post, answer);
  const party = partyOf(person, post, answer);
  const edited = askedAudiencesOpenTo(viewer, post, 'postAsGroup');
  const isNamed = (dependantId: string | null): boolean =>
    (isGoing(answer.state) && isInParty(party, dependantId)) || isInParty(present, dependantId);
  const dependants = (person.dependants ?? []).filter(
    (one) => isNamed(one.id) || sharesAudience(edited, audiencesOfDependant(person, one)),
  );

  function entryOf(dependant: Dependant | null): RollCallEntry {
    const dependantId = dependant?.id ?? null;
    const isFirst = dependantId === (party.withSelf ? null : party.dependantIds[0]);
    return {
      id: `${person.id}.${dependantId}`,
      userId: person.id,
      userName: fullName(person),
      dependantId,
      name: dependant?.firstName ?? fullName(person),
      state:
        isGoing(state) && !isInParty(party, dependantId) ? 'declined' : (state ?? 'unanswered'),
      extraGuests: isFirst ? party.extraGuests : 0,
      reason,
      isPresent: isInParty(present, dependantId),
    };
  }

  const onlySendsOthers = isGoing(state) && !isNamed(null) && !isAskedTo(person, post);
  return (onlySendsOthers ? dependants : [null, ...dependants]).map(entryOf);
}
