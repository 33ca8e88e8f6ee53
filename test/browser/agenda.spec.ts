import { readFile } from 'node:fs/promises';
import { between } from '@/dev/demo/weekdays';
import { dayOf, monthOf } from '@/domain/time/days';
import { periodOn } from '@/domain/time/wallClock';
import { posts, users } from '@/functions/src/core/collections';
import { attendanceRef } from '@/functions/src/events/attendance';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { answer, entriesIn, publishEvent } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import { take } from '../support/shifts';
import { cutConnection } from './support/connection';
import { card, expect, shown, tap, test } from './support/test';

async function openAgenda(page) {
  await tap(page, 'Events', 'tab');
  await tap(page, 'My agenda', 'tab');
}

async function acceptNew(person, host, fields) {
  const post = await publishEvent(host, {}, fields);
  await answer(person, post);
  return post;
}

test('acceptance 6: Export shares a file with both accepted events', async ({
  village,
  phoneOf,
}) => {
  const resident = await village.resident('Anna');
  const concert = await acceptNew(resident, resident, { title: 'Concert' });
  const hike = await acceptNew(resident, resident, { title: 'Hike' });
  await publishEvent(resident);

  const anna = await phoneOf(resident);
  await openAgenda(anna);
  const [file] = await Promise.all([anna.waitForEvent('download'), tap(anna, 'Export accepted')]);
  expect(entriesIn(await readFile(await file.path(), 'utf8'))).toMatchObject([
    { uid: concert.id, summary: 'Concert', location: 'Parish hall' },
    { uid: hike.id, summary: 'Hike', location: 'Parish hall' },
  ]);

  await test.step('the agenda is still there after a restart without a network', async () => {
    await expect(card(anna, 'Hike')).toBeVisible();
    await cutConnection(anna);
    await anna.reload();
    await openAgenda(anna);
    await expect(card(anna, 'Hike')).toContainText('You are going');
  });
});

test('the agenda ignores My region, and drops what its owner may no longer read', async ({
  village,
  phoneOf,
}) => {
  const resident = await village.resident('Anna');
  const max = await village.resident('Max', village.matzendorf);
  const { id: groupId } = await foundGroup(max);
  await admit(max, groupId, resident);
  await publishEvent(
    max,
    {},
    { title: 'Rehearsal', visibility: 'groupInternal', groupIds: [groupId] },
  );
  await acceptNew(resident, max, { title: 'Concert' });
  const party = await acceptNew(resident, max, { title: 'Party' });
  await users()
    .doc(resident.id)
    .update({ selectedMunicipalityIds: [village.balsthal.id] });

  const anna = await phoneOf(resident);
  await openAgenda(anna);
  await expect(anna.getByRole('article')).toHaveCount(3);
  await posts().doc(party.id).update({ status: 'hidden', audiences: [] });
  await expect(card(anna, 'Party')).toBeHidden();
  await max.call(changeMembership, { groupId, userId: resident.id, action: 'remove' });
  await expect(anna.getByRole('article')).toHaveText([/Concert/]);
});

test('Month and My agenda show the same dates, and clashing answers ask first', async ({
  village,
  phoneOf,
}) => {
  const resident = await village.resident('Anna');
  const max = await village.resident('Max', village.matzendorf);
  const { id: groupId } = await foundGroup(max);
  await admit(max, groupId, resident);
  const day = dayOf(monthOf(Date.now(), 1), 14);
  const times = periodOn(day, between(18, 22));
  await answer(
    resident,
    await publishEvent(max, times, { title: 'Rehearsal', authorGroupId: groupId }),
    false,
  );
  const setUp = { id: 'setUp', label: 'Setting up', needed: 2, hours: between(-6, -4) };
  const tent = { ...setUp, id: 'tent', label: 'Tent', hours: between(-5, -3) };
  const festival = await publishEvent(
    max,
    { ...times, shifts: [setUp, tent] },
    { title: 'Festival' },
  );
  await answer(resident, festival);
  await take(resident, festival, setUp);
  await users()
    .doc(resident.id)
    .update({ selectedMunicipalityIds: [village.balsthal.id] });

  const anna = await phoneOf(resident);
  await openAgenda(anna);
  await expect(card(anna, 'Rehearsal')).toContainText('You are not going');
  await tap(anna, 'Month', 'tab');
  await tap(anna, 'Next month');
  await expect(card(anna, 'Festival')).toContainText('You are going');
  await anna.getByRole('button', { name: / 14 / }).first().click();
  await expect(card(anna, 'Festival')).toBeHidden();
  await anna.getByRole('button', { name: /Setting up · Festival/ }).click();

  const dialog = anna.getByRole('dialog');
  await anna.getByRole('group', { name: 'Tent' }).getByRole('button').click();
  await expect(dialog).toContainText('you already have: Setting up');
  await tap(dialog, 'Cancel');
  await tap(anna, 'Decline', 'radio');
  await expect(dialog).toContainText('you also give up: Setting up');
  await tap(dialog, 'Decline and withdraw');
  await expect
    .poll(async () => (await attendanceRef(festival.id, resident.id).get()).data())
    .toMatchObject({ state: 'declined', helps: false });
});

test('the link under settings serves the agenda until it is replaced', async ({
  village,
  phoneOf,
}) => {
  const resident = await village.resident('Anna');
  const { id } = await acceptNew(resident, resident);
  const anna = await phoneOf(resident);
  await openAgenda(anna);
  await tap(anna, 'Subscribe');
  await tap(anna, 'Show my link');
  const url = await anna.getByText(/agenda\.ics$/).innerText();

  const feed = await fetch(url);
  expect(feed.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8');
  expect(entriesIn(await feed.text())).toMatchObject([{ uid: id }]);
  const again = await fetch(url, { headers: { 'If-None-Match': feed.headers.get('ETag') } });
  expect(again.status).toBe(304);

  await tap(anna, 'Replace the link');
  await tap(anna.getByRole('dialog'), 'Replace the link');
  await expect(shown(anna, url)).toBeHidden();
  expect((await fetch(url)).status).toBe(404);
});
