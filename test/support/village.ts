import { randomInt, randomUUID } from 'node:crypto';
import { seedRegion } from '@/dev/demo/region';
import { acting, signUp, type Resident } from '@/dev/demo/resident';
import { FIRST_SESSION } from '@/domain/accounts/sessions';
import { signUpDetails, type CodeRequest } from '@/domain/accounts/signIn';
import { fullName } from '@/domain/accounts/user';
import type { JoinMode } from '@/domain/groups/group';
import type { PostInput } from '@/domain/posts/calls';
import { createResident, newcomerWith } from '@/functions/src/accounts/newResident';
import { newSession } from '@/functions/src/accounts/sessions';
import type { ServerServices } from '@/functions/src/core/services';
import { transact } from '@/functions/src/core/transaction';
import { invitation } from '@/functions/src/groups/invitations';
import { savePost } from '@/functions/src/posts/savePost';

export const NOT_SERVED = '8001';

// Among a run's hundreds of random numbers, two would now and then be the same. So each of
// Playwright's workers counts within a million of its own, from where no earlier one is likely to have been.
const ownMillion = 1 + (Number(process.env.TEST_PARALLEL_INDEX ?? 8) % 9);
let lastNumber = ownMillion * 1_000_000 + randomInt(900_000);
const unusedNumber = () => ++lastNumber;

export const newPhone = () => `+4179${unusedNumber()}`;

/** Makes the account without the SMS steps, which cost five times as much and share counters. */
async function register(services: ServerServices, request: CodeRequest): Promise<Resident> {
  const { phone } = request;
  const now = services.now();
  const newcomer = await newcomerWith(signUpDetails.parse(request), undefined);
  const session = newSession('iPhone', now);
  const user = await transact((tx) =>
    createResident(tx, { phone, newcomer, session }, { services, now }),
  );
  return acting({ id: user.id, name: fullName(user), phone, sessionId: FIRST_SESSION }, services);
}

/**
 * A region of its own with two municipalities, so that tests can share a database. `shared` is a
 * postal code that belongs to both.
 */
export async function foundVillage(services: ServerServices) {
  const regionId = `r${randomUUID().slice(0, 8)}`;
  const code = () => `1${unusedNumber()}`;
  const shared = code();
  const place = (name: string) => ({
    id: `${regionId}-${name}`,
    name,
    postalCodes: [code(), shared],
  });
  const [balsthal, matzendorf] = [place('Balsthal'), place('Matzendorf')];
  await seedRegion(regionId, [balsthal, matzendorf]);

  async function resident(name: string, home = balsthal, details: Partial<CodeRequest> = {}) {
    const [firstName, ...lastNames] = name.split(' ');
    const join = details.phone || details.invitation ? signUp : register;
    return join(services, {
      firstName,
      lastName: lastNames.join(' ') || 'Muster',
      postalCode: home.postalCodes[0],
      phone: newPhone(),
      language: 'en',
      ...details,
    });
  }

  /** Someone from outside every region, who signs up with the group's invitation. */
  async function guest(
    name: string,
    admin: Resident,
    groupId: string,
    joinMode: JoinMode = 'open',
  ) {
    const { code } = await admin.call(invitation, { groupId, joinMode });
    return resident(name, balsthal, { postalCode: NOT_SERVED, invitation: code });
  }

  return { regionId, balsthal, matzendorf, shared, resident, guest };
}

export type Village = Awaited<ReturnType<typeof foundVillage>>;

export const postInput = (fields: Partial<PostInput> = {}): PostInput => ({
  id: randomUUID(),
  type: 'news',
  title: 'The fountain is running again',
  body: 'It was repaired this morning.',
  visibility: 'region',
  ...fields,
});

/** Saves a post, and returns what was sent, ready to be changed and sent again. */
export async function publish(author: Resident, fields: Partial<PostInput> = {}) {
  const input = postInput(fields);
  await author.call(savePost, input);
  return input;
}
