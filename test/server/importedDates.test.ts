import { calendarFile } from '@/dev/demo/calendarFiles';
import { readOwnEvents } from '@/functions/src/calendarImport/agenda';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { removeCalendar } from '@/functions/src/calendarImport/removeCalendar';
import { attendanceRef } from '@/functions/src/events/attendance';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { deletePost } from '@/functions/src/posts/deletePost';
import { search } from '@/functions/src/search/search';

import { edit } from '../support/edits';
import { answer } from '../support/events';
import { formTeam, foundGroup } from '../support/groups';
import { dismiss, hide, moderatorOf, report, targetOf } from '../support/moderation';
import { read, server } from '../support/server';

const march = (day) => Date.UTC(2037, 2, day, 12);
const weekly = { title: 'Rehearsal', day: march(11), lines: ['RRULE:FREQ=WEEKLY;COUNT=5'] };

let village, editor, groupId, dates;

function importInto(group) {
  const ics = calendarFile(weekly, { title: 'Concert', day: march(50) });
  const readers = { visibility: 'region', onWebsite: false };
  return editor.call(importCalendar, { groupId: group, ics, readers });
}

beforeEach(async () => {
  server.time = march(10);
  village = await server.foundVillage();
  editor = await village.resident('Edith');
  groupId = (await foundGroup(editor)).id;
  await importInto(groupId);
  dates = await readOwnEvents(groupId, server.time);
});

async function foundIds(reader = editor) {
  await server.runJobs();
  return (await reader.call(search, { query: 'rehears' })).posts.map(({ id }) => id);
}

test('a search finds the next date of a name, whatever became of those before it', async () => {
  const found = [await foundIds()];
  server.time = dates[0].event.endsAt;
  found.push(await foundIds());
  await editor.call(deletePost, { postId: dates[1].id });
  found.push(await foundIds());
  await editor.call(cancelEvent, { postId: dates[2].id });
  found.push(await foundIds());
  expect(found).toEqual(dates.slice(0, 4).map(({ id }) => [id]));
});

test('a search finds the date after a long holiday', async () => {
  const daily = { ...weekly, lines: ['RRULE:FREQ=DAILY;COUNT=23'] };
  await editor.call(importCalendar, { groupId, ics: calendarFile(daily) });
  const rehearsals = (await readOwnEvents(groupId, server.time)).filter(
    ({ title, event }) => title === 'Rehearsal' && !event.cancelled,
  );
  const last = rehearsals.pop();
  for (const { id } of rehearsals) await editor.call(cancelEvent, { postId: id });
  expect(rehearsals).toHaveLength(22);
  expect(await foundIds()).toEqual([last.id]);
});

test('a date that goes to a team does not take its series out of everyone else’s search', async () => {
  const team = await formTeam(editor, groupId, [editor]);
  await edit(editor, dates[0], { visibility: 'team', teamId: team.id });
  expect(await foundIds(await village.resident('Anna'))).toEqual([dates[1].id]);
});

test('two groups that import the same file are both found', async () => {
  await importInto((await foundGroup(editor)).id);
  expect(await foundIds()).toHaveLength(2);
});

test('dates that say the same are hidden together, and return even without the reported one', async () => {
  async function shown() {
    const all = await readOwnEvents(groupId, server.time);
    return all.filter(({ audiences }) => audiences.length > 0).map(({ title }) => title);
  }
  const moderator = await moderatorOf(village, 'Marco', village.balsthal);
  const target = targetOf('post', dates[1]);
  await report(moderator, target);
  await hide(moderator, target);
  expect(await shown()).toEqual(['Concert']);

  await editor.call(deletePost, { postId: dates[1].id });
  await dismiss(moderator, target);
  expect(await shown()).toEqual([...Array(4).fill('Rehearsal'), 'Concert']);
});

test('clearing up after a removed calendar takes nothing from its next import', async () => {
  await editor.call(removeCalendar, { groupId, calendarId: dates[0].origin.calendarId });
  await importInto(groupId);
  const [first] = await readOwnEvents(groupId, server.time);
  await answer(editor, first);
  await server.runJobs();
  expect(await read(attendanceRef(first.id, editor.id))).toMatchObject({ state: 'accepted' });
});
