import { DAY, HOUR } from '@/domain/durations';
import type { VoteAnswer } from '@/domain/polls/calls';
import { dayOf } from '@/domain/time/days';
import { castVote } from '@/functions/src/polls/castVote';
import { pinPost } from '@/functions/src/posts/pinPost';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';
import type { Resident } from './resident';

const FORUM = { visibility: 'groupInternal' as const, groupIds: ['musikverein'] };

/** The band looks for a date, asks by name who brings what, and pins both. */
export async function seedDeciding(demo: Demo): Promise<void> {
  await seedDatePoll(demo);
  await seedNamedPoll(demo);
  for (const postId of ['fondueabend', 'mitbringen'])
    await demo.people.ruedi.call(pinPost, { postId, pinned: true });
}

async function seedDatePoll({ people, services }: Demo): Promise<void> {
  const { ruedi, nina, luc, urs, peter } = people;
  const postId = 'fondueabend';
  const dates = [20, 21, 27, 28].map((days) => dayOf(services.now(), days) + 18.5 * HOUR);
  await ruedi.ago(2 * DAY).call(savePost, {
    ...FORUM,
    id: postId,
    type: 'datePoll',
    title: 'Fondueabend',
    body: 'Als Dank fürs letzte Jahr lädt der Verein ein. Wann passt es euch?',
    datePoll: { dates, place: 'Waldhütte', duration: 4 * HOUR },
  });
  const given: [Resident, VoteAnswer[]][] = [
    [ruedi, ['yes', 'yes', 'yes', 'maybe']],
    [nina, ['no', 'yes', 'maybe', 'yes']],
    [luc, ['maybe', 'yes', 'no', 'no']],
    [urs, ['yes', 'maybe', 'no', 'yes']],
    [peter, ['no', 'yes']],
  ];
  for (const [voter, answers] of given) {
    for (const [index, answer] of answers.entries())
      await voter.call(castVote, { postId, optionId: `${dates[index]}`, answer, named: true });
  }
}

async function seedNamedPoll({ people, services }: Demo): Promise<void> {
  const { nina, heidi, urs } = people;
  const postId = 'mitbringen';
  await nina.ago(3 * DAY).call(savePost, {
    ...FORUM,
    id: postId,
    type: 'poll',
    title: 'Was bringst du an den Probetag mit?',
    body: '',
    poll: {
      options: ['Salat', 'Zopf', 'Kuchen'],
      closesAt: services.now() + 12 * DAY,
      multiple: true,
      named: true,
    },
  });
  const given: [Resident, string][] = [
    [nina, '0'],
    [heidi, '1'],
    [heidi, '2'],
    [urs, '2'],
  ];
  for (const [voter, optionId] of given)
    await voter.call(castVote, { postId, optionId, named: true });
}
