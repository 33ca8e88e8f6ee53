import { DAY } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { periodOn } from '@/domain/time/wallClock';
import { transact } from '@/functions/src/core/transaction';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { readDates } from '@/functions/src/events/readDates';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';
import { between, next } from './weekdays';

export async function seedSeries({ people, services }: Demo): Promise<void> {
  const { ruedi, anna, nina, luc, heidi } = people;
  const postId = 'gesamtprobe';
  const first = next('Tuesday', services.now());
  await ruedi.ago(2 * DAY).call(savePost, {
    id: postId,
    type: 'event',
    authorGroupId: 'musikverein',
    visibility: 'groups',
    title: 'Gesamtprobe',
    body: 'Bitte um 19.45 Uhr da sein. Wer verhindert ist, sagt beim jeweiligen Termin ab.',
    event: { ...periodOn(first, between(20, 22)), place: 'Singsaal, Balsthal' },
    repeat: { rhythm: 'weekly', until: dayOf(first, 80) },
  });
  for (const player of [ruedi, anna, nina, luc, heidi]) {
    await player.call(answerEvent, { postId, going: true });
  }
  const inHolidays = (await transact((tx) => readDates(tx, postId)))[4];
  if (inHolidays) await ruedi.call(cancelEvent, { postId: inHolidays.id });
}
