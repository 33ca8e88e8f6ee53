import { say } from '@/dev/demo/messages';
import { DAY, HOUR } from '@/domain/durations';
import { moveHome } from '@/functions/src/accounts/moveHome';
import { openDamageReport, setEnquiryState } from '@/functions/src/chat/enquiries';
import { users } from '@/functions/src/core/collections';
import { councilFigures } from '@/functions/src/groups/councilFigures';
import { registerPushToken } from '@/functions/src/notifications/pushTokens';
import { admit, foundGroup } from '../support/groups';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';
import { foundZone } from '../support/waste';

test('the figures count one municipality, and only its clerks get them', async () => {
  server.time = Date.UTC(2027, 2, 10, 12);
  const village = await server.foundVillage();
  const [clerk, anna, beat] = await Promise.all(
    ['Sandra', 'Anna', 'Beat'].map((name) => village.resident(name)),
  );
  const { groupId, zoneId } = await foundZone(clerk, village.balsthal.id);
  await admit(clerk, groupId, anna);

  for (const [index, person] of [anna, anna, beat, clerk.ago(200 * DAY)].entries()) {
    await person.call(registerPushToken, { token: `phone-${index}`, platform: 'ios' });
  }
  await beat.call(moveHome, { postalCode: village.matzendorf.postalCodes[0] });
  const choose = ({ id }, chosen) => users().doc(id).update({ 'waste.zoneId': chosen });
  await choose(anna, zoneId);
  await choose(clerk, 'deleted');

  const event = { startsAt: server.time + DAY, endsAt: server.time + DAY + HOUR, place: 'Hall' };
  await publish(anna.ago(20 * DAY), { type: 'event', event });
  await publish(anna);
  await publish(anna, { visibility: 'municipality' });
  await publish(anna, { visibility: 'groupInternal', groupIds: [groupId] });
  await publish(beat);
  const schedule = { publishAt: server.time + HOUR, showUntil: null };
  await publish(clerk, { type: 'event', event, authorGroupId: groupId, schedule });

  await anna.call(openDamageReport, { id: 'never-sent', groupId });
  for (const state of ['inHand', 'done']) {
    const { threadId } = await anna.call(openDamageReport, { id: state, groupId });
    await say(server.services, anna, { threadId, text: 'Broken' });
    await clerk.call(setEnquiryState, { threadId, state });
  }

  const { totals, months } = await clerk.call(councilFigures, { groupId });
  expect(totals).toEqual({
    residents: 2,
    phones: 2,
    wasteSubscribers: 1,
    reports: 2,
    reportsDone: 1,
  });
  expect(months).toHaveLength(12);
  expect(months.slice(0, 2)).toEqual([
    { startsAt: Date.UTC(2027, 1, 28, 23), posts: 2, events: 1 },
    { startsAt: Date.UTC(2027, 0, 31, 23), posts: 1, events: 0 },
  ]);

  expect(await refusalOf(anna.call(councilFigures, { groupId }))).toBe('notFound');
  const club = await foundGroup(anna);
  expect(await refusalOf(anna.call(councilFigures, { groupId: club.id }))).toBe('notFound');
});
