import { DAY } from '@/domain/durations';
import { changeNumber } from '@/functions/src/accounts/changeNumber';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { requestCode } from '@/functions/src/accounts/signIn';
import { posts, profiles, users } from '@/functions/src/core/collections';
import { foundGroup } from '../support/groups';
import { read, refusalOf, server } from '../support/server';
import { newPhone, publish } from '../support/village';

let village, anna;

beforeEach(async () => {
  village = await server.foundVillage();
  anna = await village.resident('Anna');
});

test('a move swaps the home’s audiences, keeps the groups, and is allowed once a month', async () => {
  const club = await foundGroup(anna);
  const { balsthal, matzendorf, regionId } = await server.foundVillage();
  const moveTo = ({ postalCodes }) => anna.call(moveHome, { postalCode: postalCodes[0] });
  await moveTo(matzendorf);
  expect(await read(users().doc(anna.id))).toMatchObject({
    selectedMunicipalityIds: [balsthal.id, matzendorf.id],
    audiences: [
      `user:${anna.id}`,
      `home:${matzendorf.id}`,
      `region:${regionId}`,
      `from:${balsthal.id}`,
      `from:${matzendorf.id}`,
      `group:${club.id}`,
      `editors:${club.id}`,
    ],
  });
  expect(await read(profiles().doc(anna.id))).toMatchObject({
    municipalityId: matzendorf.id,
    regionId,
  });

  expect(await refusalOf(moveTo({ postalCodes: ['9999'] }))).toBe('postalCodeNotServed');
  expect(await refusalOf(moveTo(balsthal))).toBe('movedRecently');
  server.time += 30 * DAY;
  expect(await refusalOf(moveTo(balsthal))).toBe('not refused');
});

test('a proved new number takes over the account, unless it has one', async () => {
  async function changeTo(phone) {
    await requestCode.run(server.services, { address: '' }, { phone });
    await anna.call(changeNumber, { phone, code: server.sms.at(-1).message.slice(0, 6) });
  }
  const idOfNumber = async (phone) =>
    (await village.resident(anna.name, village.balsthal, { phone })).id;
  const phone = newPhone();

  expect(await refusalOf(anna.call(changeNumber, { phone, code: '123456' }))).toBe('codeExpired');
  expect(await refusalOf(changeTo((await village.resident('Beat')).phone))).toBe('numberTaken');
  await changeTo(phone);
  expect(await idOfNumber(phone)).toBe(anna.id);
  expect(await idOfNumber(anna.phone)).not.toBe(anna.id);
});

describe('after a move to another region', () => {
  async function moveAway() {
    const { balsthal } = await server.foundVillage();
    await anna.call(moveHome, { postalCode: balsthal.postalCodes[0] });
    return balsthal.id;
  }
  const atOldHome = () => ({
    regionId: village.regionId,
    municipalityId: village.balsthal.id,
    municipalityName: 'Balsthal',
  });

  test.each(['municipality', 'region'])(
    'a post to the old %s can be corrected, but not taken along',
    async (visibility) => {
      const post = await publish(anna, { visibility });
      const municipalityId = await moveAway();
      await publish(anna, { ...post, title: 'Corrected' });
      expect(await read(posts().doc(post.id))).toMatchObject({
        ...atOldHome(),
        title: 'Corrected',
      });
      expect(await refusalOf(publish(anna, { ...post, municipalityId }))).toBe(
        'notYourMunicipality',
      );
    },
  );

  test('a group’s posts still go to its own region', async () => {
    const { id: authorGroupId } = await foundGroup(anna);
    const municipalityId = await moveAway();
    const post = await publish(anna, { authorGroupId });
    expect(await read(posts().doc(post.id))).toMatchObject(atOldHome());
    expect(await refusalOf(publish(anna, { authorGroupId, municipalityId }))).toBe(
      'notYourMunicipality',
    );
  });
});

test('a right code that is turned down still counts as a try', async () => {
  const { phone } = await village.resident('Beat');
  await requestCode.run(server.services, { address: '' }, { phone });
  const code = server.sms.at(-1).message.slice(0, 6);
  const tries = Array.from({ length: 8 }, () =>
    refusalOf(anna.call(changeNumber, { phone, code })),
  );
  expect((await Promise.all(tries)).filter((answer) => answer === 'numberTaken')).toHaveLength(5);
});
