import { DAY } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { periodOn } from '@/domain/time/wallClock';
import { answerForMember } from '@/functions/src/attendance/rollCall';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { saveDependant } from '@/functions/src/people/dependants';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';
import { between, next } from './weekdays';

/** The band's children, and an outing that some have answered and some have not. */
export async function seedFamilies({ people, services }: Demo): Promise<void> {
  const { ruedi, nina, luc, heidi, mirjam } = people;
  const [groupId, postId] = ['musikverein', 'familientag'];
  const children = [
    [nina, 'Lea'],
    [nina, 'Tim'],
    [mirjam, 'Noah'],
  ] as const;
  for (const [parent, firstName] of children) {
    const id = firstName.toLowerCase();
    await parent.call(saveDependant, { id, firstName, groupIds: [groupId], teamIds: [] });
  }

  const day = dayOf(next('Saturday', services.now()), 22);
  await ruedi.ago(4 * DAY).call(savePost, {
    id: postId,
    type: 'event',
    authorGroupId: groupId,
    visibility: 'groups',
    title: 'Familientag mit Bräteln',
    body: 'Würste und Getränke übernimmt die Vereinskasse. Kinder und Begleitung sind willkommen.',
    event: {
      ...periodOn(day, between(11, 16)),
      place: 'Waldhütte, Balsthal',
      maxExtraGuests: 2,
      answerDaysBefore: 5,
    },
  });
  await ruedi.call(answerEvent, { postId, going: true, extraGuests: 1 });
  await nina.call(answerEvent, { postId, going: true, dependantIds: ['lea', 'tim'] });
  await luc.call(answerEvent, { postId, going: false, reason: 'Pikettdienst' });
  await ruedi.call(answerForMember, { postId, userId: heidi.id, going: true });
}
