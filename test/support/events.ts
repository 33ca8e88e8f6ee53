import ICAL from 'ical.js';

import type { Resident } from '@/dev/demo/resident';
import { DAY, HOUR } from '@/domain/durations';
import type { EventInput } from '@/domain/events/calls';
import type { PostInput } from '@/domain/posts/calls';
import { transact } from '@/functions/src/core/transaction';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { readSignUps } from '@/functions/src/events/attendance';

import { publish } from './village';

/** An event of two hours, a week from now unless `event` says otherwise. */
export function publishEvent(
  author: Resident,
  event: Partial<EventInput> = {},
  fields: Partial<PostInput> = {},
) {
  const { startsAt = Date.now() + 7 * DAY } = event;
  return publish(author, {
    type: 'event',
    title: 'Card evening',
    ...fields,
    event: { startsAt, endsAt: startsAt + 2 * HOUR, place: 'Parish hall', ...event },
  });
}

export async function answer(person: Resident, post: { id: string }, going = true) {
  return (await person.call(answerEvent, { postId: post.id, going })).state;
}

export const signUpsOf = (post: { id: string }) => transact((tx) => readSignUps(tx, post.id));

/** An iCalendar text as read by a library that shares nothing with the one that wrote it. */
export function entriesIn(text: string) {
  const entries = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  return entries.map((entry) =>
    Object.fromEntries(
      entry.getAllProperties().map((one) => [one.name, String(one.getFirstValue())]),
    ),
  );
}
