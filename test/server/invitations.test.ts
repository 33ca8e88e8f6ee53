import { DAY, HOUR } from '@/domain/durations';
import { formatCode, INVITATION } from '@/domain/groups/invitation';
import { requestCode, verifyCode } from '@/functions/src/accounts/signIn';
import { groups, users } from '@/functions/src/core/collections';
import { membershipRef } from '@/functions/src/core/memberships';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import {
  acceptInvitation,
  invitation,
  previewInvitation,
} from '@/functions/src/groups/invitations';
import { approveRequests } from '@/functions/src/groups/requests';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { publicPages } from '@/functions/src/website/publicPages';
import { proofOf, visitor } from '../support/accounts';
import { admit, foundGroup } from '../support/groups';
import { read, refusalOf, server } from '../support/server';
import { newPhone, NOT_SERVED } from '../support/village';

let village, ruedi, band, groupId;

beforeEach(async () => {
  village = await server.foundVillage();
  ruedi = await village.resident('Ruedi');
  band = await foundGroup(ruedi, { name: 'Brass <b> band' });
  groupId = band.id;
});

const WRONG = 'AAAAAAAAAA';
const outsider = { firstName: 'Reto', lastName: 'Studer', postalCode: NOT_SERVED };
const invite = (options) => ruedi.call(invitation, { groupId, ...options });
const stateOf = async (person) => (await read(membershipRef(groupId, person.id)))?.state;
const outcomeOf = (code) => refusalOf(visitor.call(previewInvitation, { code }));
const memberCount = async () => (await read(groups().doc(groupId))).memberCount;
const pageAt = (url) =>
  publicPages.answer(server.services, url.replace('https://functions.test/pages', ''));

describe('the code', () => {
  test('is for admins, and stays until it is replaced', async () => {
    const luc = await village.resident('Luc');
    await admit(ruedi, groupId, luc, 'editor');
    expect(await refusalOf(luc.call(invitation, { groupId }))).toBe('forbidden');

    const first = await invite({ joinMode: 'open' });
    expect(await invite()).toEqual(first);
    const second = await invite({ rotate: true });
    expect(second.joinMode).toBe('open');
    expect(await outcomeOf(first.code)).toBe('invitationUnknown');
    expect(await outcomeOf(second.code)).toBe('not refused');
  });

  test('expires, and ends with its group', async () => {
    const { code } = await invite();
    server.time += 30 * DAY;
    expect(await outcomeOf(code)).toBe('invitationExpired');
    const renewed = await invite();
    expect(await outcomeOf(renewed.code)).toBe('not refused');
    await ruedi.call(closeGroup, { groupId });
    expect(await outcomeOf(renewed.code)).toBe('invitationUnknown');
  });

  test('is understood however it is typed or pasted', async () => {
    const { code, url } = await invite();
    for (const typed of [
      formatCode(code).toLowerCase(),
      ` ${[...code].join(' ')}.`,
      url,
      `Join us!\n${url}`,
    ]) {
      expect((await visitor.call(previewInvitation, { code: typed })).id).toBe(groupId);
    }
  });

  test('can be got wrong ten times an hour', async () => {
    const [{ code }, anna] = [await invite(), await village.resident('Anna')];
    const tryCode = (code) => refusalOf(anna.call(acceptInvitation, { code }));
    for (let miss = 0; miss < INVITATION.missesHourly; miss += 1) {
      expect(await tryCode(WRONG)).toBe('invitationUnknown');
    }
    expect([await tryCode(WRONG), await tryCode(code)]).toEqual(['tooOften', 'tooOften']);
    server.time += HOUR;
    expect(await tryCode(code)).toBe('not refused');
  });

  test('has a page for those without the app', async () => {
    const { code, url } = await invite();
    const { body, headers } = await pageAt(url);
    expect(body).toContain('Brass &lt;b&gt; band invites you');
    expect(body).toContain(formatCode(code));
    expect(headers['X-Robots-Tag']).toBe('noindex');

    await invite({ rotate: true });
    const dead = (await pageAt(url)).body;
    expect(dead).toContain('No invitation has this code');
    expect(dead).not.toContain('Brass');
  });
});

describe('signing up', () => {
  const ask = (details) =>
    refusalOf(visitor.call(requestCode, { ...outsider, phone: newPhone(), ...details }));

  test('from outside takes a valid invitation, and costs no SMS without one', async () => {
    const { code } = await invite();
    expect(await ask({})).toBe('postalCodeNotServed');
    expect(await ask({ invitation: WRONG })).toBe('invitationUnknown');
    expect(await ask({ invitation: code, postalCode: '4600 Olten' })).toBe('postalCodeInvalid');
    expect(server.sms).toEqual([]);
    expect(await ask({ invitation: code, postalCode: 'D-79539' })).toBe('not refused');
  });

  test('admits at once or makes a request, as the admin chose', async () => {
    expect((await invite()).joinMode).toBe('request');
    expect(await stateOf(await village.guest('Reto', ruedi, groupId, 'open'))).toBe('active');
    expect(await stateOf(await village.guest('Jonas', ruedi, groupId, 'request'))).toBe(
      'requested',
    );
    expect(await server.pushesTo(ruedi)).toEqual([expect.stringContaining('Jonas Muster')]);
  });

  test('makes no guest once the invitation is replaced', async () => {
    const proof = await proofOf(newPhone(), { ...outsider, invitation: (await invite()).code });
    await invite({ rotate: true });
    expect(await refusalOf(visitor.call(verifyCode, proof))).toBe('invitationUnknown');
  });

  test('or in again, leaves residents of any region as they are', async () => {
    const { code } = await invite({ joinMode: 'open' });
    const elsewhere = await server.foundVillage();
    const nora = await village.resident('Nora', village.matzendorf, { invitation: code });
    const sepp = await elsewhere.resident('Sepp');
    const { account } = await visitor.call(
      verifyCode,
      await proofOf(sepp.phone, { invitation: code }),
    );
    const groups = { [groupId]: { role: 'member' } };
    expect(account.user).toMatchObject({ groups, homeMunicipalityId: elsewhere.balsthal.id });
    expect(await read(users().doc(nora.id))).toMatchObject({
      groups,
      homeMunicipalityId: village.matzendorf.id,
    });
  });
});

test('an invitation counts someone once, and brings back nobody who was removed', async () => {
  const reto = await village.guest('Reto', ruedi, groupId);
  const { code } = await invite();
  await reto.call(acceptInvitation, { code });
  expect(await memberCount()).toBe(2);
  await ruedi.call(changeMembership, { groupId, action: 'remove', userId: reto.id });
  expect(await refusalOf(reto.call(acceptInvitation, { code }))).toBe('removedFromGroup');
});

test('a guest who waits at an open group cannot let themselves in', async () => {
  await ruedi.call(saveGroup, { ...band, joinMode: 'open' });
  await server.runJobs();
  const jonas = await village.guest('Jonas', ruedi, groupId, 'request');
  await jonas.call(changeMembership, { groupId, action: 'join' });
  expect(await stateOf(jonas)).toBe('requested');
});

describe('those who wait', () => {
  let waiting;
  const states = () => Promise.all(waiting.map(stateOf));

  beforeEach(async () => {
    waiting = [];
    for (const name of ['Reto', 'Mirjam', 'Jonas'])
      waiting.push(await village.guest(name, ruedi, groupId, 'request'));
  });

  test('are approved together by an admin, except whoever has withdrawn', async () => {
    const [reto, , jonas] = waiting;
    const all = { groupId, userIds: [...waiting, reto].map(({ id }) => id) };
    expect(await refusalOf(reto.call(approveRequests, all))).toBe('forbidden');
    await jonas.call(changeMembership, { groupId, action: 'leave' });

    expect(await ruedi.call(approveRequests, all)).toEqual({ admittedCount: 2 });
    expect(await ruedi.call(approveRequests, all)).toEqual({ admittedCount: 0 });
    expect(await states()).toEqual(['active', 'active', undefined]);
    expect(await memberCount()).toBe(3);
    expect(await server.pushesTo(reto)).toHaveLength(1);
  });

  test('come in when the group opens to all', async () => {
    await ruedi.call(saveGroup, { ...band, joinMode: 'open' });
    await server.runJobs();
    expect(await states()).toEqual(['active', 'active', 'active']);
    expect(await memberCount()).toBe(4);
  });
});
