import { sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { NOBODY, withInParty } from '@/domain/events/answer';
import { isEvent, type EventPost } from '@/domain/events/eventPost';
import {
  answerForMemberCall,
  askedAudiencesOpenTo,
  entriesOfFamily,
  markPresentCall,
  organises,
  rollCallCall,
  type RollCallEntry,
} from '@/domain/events/rollCall';
import { answersIn, withPresent, type SignUps } from '@/domain/events/signUps';
import { refuseUnless } from '@/domain/refusal';
import { dayOf } from '@/domain/time/days';
import { sortKey } from '@/domain/words';
import { readByline } from '../core/bylines';
import { residentCall } from '../core/callable';
import { blocks } from '../core/collections';
import { readMembers } from '../core/memberships';
import { transact, type Transaction } from '../core/transaction';
import { giveAnswer, prepareToAnswer } from '../events/answerEvent';
import { attendance, readSignUps } from '../events/attendance';
import { changeSignUps } from '../events/changeEvent';
import { readPeople } from '../notifications/recipients';
import { readManagedPost } from '../postBase/access';

/** An event, read for one of its organisers. */
interface Organised {
  post: EventPost;
  signUps: SignUps;
  viewer: User;
}

export async function readOrganised(
  tx: Transaction,
  postId: string,
  viewer: User,
): Promise<Organised> {
  const [post, signUps] = await Promise.all([
    readManagedPost(tx, postId, viewer),
    readSignUps(tx, postId),
  ]);
  refuseUnless(isEvent(post), 'invalidInput');
  refuseUnless(organises(viewer, post), 'forbidden');
  return { post, signUps, viewer };
}

/** By last name, with children after their parent, and those who wait last and in their turn. */
export async function readRollCall(
  tx: Transaction,
  organised: Organised,
): Promise<RollCallEntry[]> {
  const { post, signUps, viewer } = organised;
  const answers = answersIn(signUps);
  const [members, excused] = await Promise.all([
    readMembers(tx, askedAudiencesOpenTo(viewer, post, 'takePart')),
    tx.query(attendance().where('postId', '==', post.id).where('reason', '>', '')),
  ]);
  const memberIds = new Set(members.map(({ id }) => id));
  const others = await readPeople(
    tx,
    [...answers.keys()].filter((id) => !memberIds.has(id)),
  );
  const reasons = new Map(excused.map((doc) => [doc.data().userId, doc.data().reason]));
  const turnOf = ({ id }: User): number => signUps.waitingIds.indexOf(id);

  return sortedByName([...members, ...others.filter(({ phoneVerified }) => phoneVerified)])
    .sort((one, other) => turnOf(one) - turnOf(other))
    .flatMap((person) => {
      const { id } = person;
      const reply = {
        answer: answers.get(id),
        present: signUps.present[id],
        reason: reasons.get(id),
      };
      return entriesOfFamily(person, reply, organised);
    });
}

/** An organiser speaks only for those whom their roll call shows. */
async function readListed(
  tx: Transaction,
  organised: Organised,
  wanted: { userId: string; dependantId?: string | null }[],
): Promise<User[]> {
  const { post, signUps, viewer } = organised;
  const answers = answersIn(signUps);
  const asked = askedAudiencesOpenTo(viewer, post, 'takePart');
  const people = (await readPeople(tx, [...new Set(wanted.map(({ userId }) => userId))])).filter(
    ({ id, audiences, phoneVerified }) =>
      phoneVerified && (answers.has(id) || sharesAudience(audiences, asked)),
  );
  const shown = people.flatMap((person) => [
    { userId: person.id, dependantId: null },
    ...entriesOfFamily(
      person,
      { answer: answers.get(person.id), present: signUps.present[person.id] },
      organised,
    ),
  ]);
  for (const { userId, dependantId = null } of wanted) {
    refuseUnless(
      shown.some((one) => one.userId === userId && one.dependantId === dependantId),
      'notAMember',
    );
  }
  return people;
}

export const rollCall = residentCall(
  rollCallCall,
  ({ postId }, { user }) =>
    transact(async (tx) => ({
      entries: await readRollCall(tx, await readOrganised(tx, postId, user)),
    })),
  { whileSuspended: true },
);

export const answerForMember = residentCall(
  answerForMemberCall,
  async ({ userId, ...input }, context) => {
    const family = [null, ...(input.dependantIds ?? [])].map((dependantId) => ({
      userId,
      dependantId,
    }));
    const [person] = await transact(async (tx) => {
      const organised = await readOrganised(tx, input.postId, context.user);
      // Any member can organise an event, and must not get past a block by doing so.
      const block =
        !organised.post.authorGroupId && (await tx.get(blocks.of(userId).doc(context.user.id)));
      refuseUnless(!block, 'notAMember');
      return readListed(tx, organised, family);
    });
    const respondent = await prepareToAnswer(person as User, [input.postId], context);
    return { state: await giveAnswer(input, respondent, context) };
  },
);

export const markPresent = residentCall(
  markPresentCall,
  ({ postId, people, present }, { user, services, now }) =>
    transact(async (tx) => {
      const organised = await readOrganised(tx, postId, user);
      const { post, signUps: before } = organised;
      refuseUnless(!post.event.cancelled, 'eventCancelled');
      refuseUnless(dayOf(post.event.startsAt) <= now, 'eventNotBegun');
      const listed = await readListed(tx, organised, people);

      const after = people.reduce((signUps, { userId, dependantId = null }) => {
        const ticked = withInParty(signUps.present[userId] ?? NOBODY, dependantId, present);
        return withPresent(signUps, userId, ticked);
      }, before);
      const answers = answersIn(before);
      const signatures = await Promise.all(
        listed
          .filter(({ id }) => !answers.has(id))
          .map(async ({ id }) => ({
            ...(await readByline(id, services)),
            userId: id,
            updatedAt: now,
          })),
      );
      changeSignUps(post, { before, after, signatures }, { tx, actorId: user.id, now });
    }),
);

export function sortedByName(people: User[]): User[] {
  return people
    .map((person) => ({ person, key: sortKey(person.lastName, person.firstName) }))
    .sort((one, other) => one.key.localeCompare(other.key))
    .map(({ person }) => person);
}
