/** Two editors at work on a series and an imported calendar, beside a model that shares no code with the merge. */
import fc from 'fast-check';
import { calendarFile } from '@/dev/demo/calendarFiles';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/durations';
import { readOwnEvents } from '@/functions/src/calendarImport/agenda';
import { importCalendar } from '@/functions/src/calendarImport/importCalendar';
import { notifications } from '@/functions/src/core/collections';
import { attendance } from '@/functions/src/events/attendance';
import { prolongSeries } from '@/functions/src/series/prolongSeries';
import { edit, startEdit } from '../support/edits';
import { answer, publishEvent } from '../support/events';
import { admit, foundGroup } from '../support/groups';
import { readAll, refusalOf, server } from '../support/server';

/** In May, so that no date meets a change of the clocks. */
const START = Date.UTC(2037, 4, 5, 8);
const WEEK = 7 * DAY;
const FIELDS = ['title', 'body', 'place', 'startsAt'];

const valuesOf = ({ title, body, event }) => ({
  title,
  body,
  place: event.place,
  startsAt: event.startsAt,
});
const lasting = (startsAt) => ({ startsAt, endsAt: startsAt + HOUR });

function inputFor(field, value) {
  if (field === 'startsAt') return { event: lasting(value) };
  return field === 'place' ? { event: { place: value } } : { [field]: value };
}

class Club {
  /** Each with its `values`, the fields that were set for it `alone`, and its `position` or `file`. */
  dates = [];
  drafts = new Map();
  count = 0;

  async found() {
    server.time = START - WEEK;
    const village = await server.foundVillage();
    const people = await Promise.all(
      ['Anna', 'Beat', 'Cleo', 'Dora'].map((name) => village.resident(name)),
    );
    [this.editors, this.members] = [people.slice(0, 2), people.slice(2)];
    this.groupId = (await foundGroup(people[0])).id;
    await admit(people[0], this.groupId, people[1], 'editor');
    for (const member of this.members) await admit(people[0], this.groupId, member);

    const repeat = { rhythm: 'weekly', until: START + 3 * WEEK };
    await publishEvent(people[0], lasting(START), { authorGroupId: this.groupId, repeat });
    this.file = ['Concert', 'Outing'].map((title, index) => ({
      title,
      body: '',
      place: '',
      startsAt: START + (index + 1) * DAY,
    }));
    await this.sendFile(people[0]);
    for (const post of await this.stored()) this.add(post, valuesOf(post));
    for (const date of this.dates) await this.accept({ who: 0, date });
  }

  stored = () => readOwnEvents(this.groupId, server.time);

  add({ id, series }, values) {
    const file = series ? undefined : this.file.find(({ title }) => title === values.title);
    this.dates.push({
      id,
      values,
      alone: new Set(),
      position: series?.position,
      file,
      going: new Map(),
    });
  }

  series = () => this.dates.filter(({ file }) => !file);

  /** No value is chosen twice, so each can be traced to its choice. */
  newValue(field, values) {
    this.count += 1;
    if (field !== 'startsAt') return `${field} ${this.count}`;
    const day = Math.floor((values.startsAt - START) / DAY) + (this.count % 2);
    return START + day * DAY + this.count * MINUTE;
  }

  sendFile(editor) {
    const clock = (moment) =>
      new Date(moment + 2 * HOUR).toISOString().slice(11, 16).replace(':', '');
    const entries = this.file.map(({ title, body, place, startsAt }, uid) => ({
      uid,
      title,
      day: startsAt,
      hours: [clock(startsAt), clock(startsAt + HOUR)],
      lines: [`DESCRIPTION:${body}`, `LOCATION:${place}`],
    }));
    return editor.call(importCalendar, { groupId: this.groupId, ics: calendarFile(...entries) });
  }

  async accept({ who, date }) {
    expect(await answer(this.members[who], date)).toBe('accepted');
    date.going.set(this.members[who], { ...date.values, at: server.time });
  }

  /** Saves the editor's draft, however old it is, and starts the next. */
  async editAlone({ who, date: next, field }) {
    if (this.drafts.has(who)) {
      const { date, seen, save } = this.drafts.get(who);
      const value = this.newValue(field, seen);
      const clashes = seen[field] !== date.values[field];
      expect(await refusalOf(save(inputFor(field, value)))).toBe(
        clashes ? 'editConflict' : 'not refused',
      );
      if (!clashes) {
        date.values[field] = value;
        date.alone.add(field);
      }
    }
    this.drafts.set(who, {
      date: next,
      seen: { ...next.values },
      save: await startEdit(this.editors[who], next),
    });
  }

  async editOnwards({ who, date, field }) {
    if (date.file) return;
    const value = this.newValue(field, date.values);
    await edit(this.editors[who], date, { ...inputFor(field, value), andFollowing: true });

    const at = (other, from, its) =>
      field === 'startsAt' ? its + (other.position - from.position) * WEEK : its;
    const inLine = this.series().filter(
      (one) => one.position >= date.position && !one.alone.has(field),
    );
    const alike = inLine.filter(
      (one) => one.values[field] === at(one, inLine[0], inLine[0].values[field]),
    );
    for (const one of [date, ...alike]) one.values[field] = at(one, date, value);
    date.alone.delete(field);
  }

  async prolong({ who }) {
    const series = this.series();
    const lastInLine = (field) =>
      series.findLast(({ alone }) => !alone.has(field)) ?? series.at(-1);
    const values = Object.fromEntries(
      FIELDS.map((field) => [field, lastInLine(field).values[field]]),
    );
    const startAt = (position) =>
      values.startsAt + (position - lastInLine('startsAt').position) * WEEK;
    const until = startAt(series.at(-1).position + 1);
    await this.editors[who].call(prolongSeries, { postId: series[0].id, until });
    const added = (await this.stored()).find(
      ({ id }) => !this.dates.some((date) => date.id === id),
    );
    this.add(added, { ...values, startsAt: until });
  }

  async importAgain({ who, field }) {
    const date = this.dates.find(({ file }) => file === this.file[who]);
    const followsFile = date.values[field] === date.file[field];
    date.file[field] = this.newValue(field, date.file);
    if (followsFile) date.values[field] = date.file[field];
    await this.sendFile(this.editors[who]);
  }

  deliver = () => server.runJobs();

  async checkValues() {
    const stored = (await this.stored()).map((post) => [
      post.id,
      { ...valuesOf(post), endsAt: post.event.endsAt },
    ]);
    const chosen = this.dates.map(({ id, values }) => [
      id,
      { ...values, ...lasting(values.startsAt) },
    ]);
    expect(Object.fromEntries(stored)).toEqual(Object.fromEntries(chosen));
  }

  async checkMember(member) {
    const own = this.dates.filter(({ going }) => going.has(member));
    const answers = await readAll(attendance().where('userId', '==', member.id));
    expect(answers.map(({ postId, state, endsAt }) => [postId, state, endsAt]).sort()).toEqual(
      own.map(({ id, values }) => [id, 'accepted', values.startsAt + HOUR]).sort(),
    );

    const notices = await readAll(notifications.of(member.id).orderBy('createdAt'));
    for (const date of own) {
      const { place, startsAt } = date.values;
      expect(this.lastTold(date, date.going.get(member), notices)).toEqual({ place, startsAt });
    }
  }

  /** A notice about several dates names the first and counts the others, which are then looked up. */
  lastTold(date, seen, notices) {
    const entries = notices
      .filter(({ createdAt }) => createdAt > seen.at)
      .flatMap(({ params }) => params?.dates ?? []);
    const last = entries.findLast(
      ({ postId, count }) => postId === date.id || (count && !date.file),
    );
    if (last?.postId === date.id) return { place: last.place, startsAt: last.times.startsAt };
    const { place, startsAt } = last ? date.values : seen;
    return { place, startsAt };
  }
}

const step = fc.record({
  action: fc.constantFrom(
    ...Array(4).fill('editAlone'),
    ...['editOnwards', 'editOnwards', 'importAgain', 'importAgain', 'prolong', 'accept', 'deliver'],
  ),
  who: fc.nat(1),
  index: fc.nat(99),
  field: fc.constantFrom(...FIELDS, 'place', 'startsAt'),
});

const seeds = Array.from(
  { length: Number(process.env.TILIA_WORLDS ?? 3) },
  (_, index) => index + 1,
);

test.each(seeds)(
  'every value was chosen, every answer stays and every member knows, with seed %d',
  async (seed) => {
    const club = new Club();
    await club.found();
    for (const { action, index, ...choice } of fc.sample(fc.noBias(step), { seed, numRuns: 40 })) {
      server.time += SECOND;
      await club[action]({ ...choice, date: club.dates[index % club.dates.length] });
      await club.checkValues();
    }
    server.time += SECOND;
    await club.deliver();
    for (const member of club.members) await club.checkMember(member);
    const counts = (await club.stored()).map(({ id, event }) => [id, event.acceptedCount]);
    expect(counts.sort()).toEqual(club.dates.map(({ id, going }) => [id, going.size]).sort());
  },
);
