import { DAY, HOUR } from '@/domain/durations';
import type { PostInput } from '@/domain/posts/calls';
import { dayOf, type Period } from '@/domain/time/days';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { cancelEvent } from '@/functions/src/events/cancelEvent';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';
import type { DemoPerson } from './logins';

interface Plan extends Pick<PostInput, 'id' | 'title' | 'body' | 'event' | 'groupIds'> {
  host: DemoPerson;
  /** In the order in which they accept. */
  guests: DemoPerson[];
}

function plansFrom(now: number): Plan[] {
  const hours = (daysAhead: number, from: number, until: number): Period => ({
    startsAt: dayOf(now, daysAhead) + from * HOUR,
    endsAt: dayOf(now, daysAhead) + until * HOUR,
  });
  const days = (first: number, last: number): Period & { allDay: true } => ({
    startsAt: dayOf(now, first),
    endsAt: dayOf(now, last + 1),
    allDay: true,
  });
  return [
    {
      id: 'jassabend',
      host: 'heidi',
      title: 'Jassabend für Jung und Alt',
      body: 'Wir spielen Schieber mit zugelosten Partnern. Wer es lernen möchte, bekommt einen eigenen Tisch.',
      event: { ...hours(1, 19.5, 22), place: 'Pfarreiheim Balsthal', maxParticipants: 16 },
      guests: ['heidi', 'ruedi', 'anna', 'urs', 'vreni', 'marco'],
    },
    {
      id: 'zopfkurs',
      host: 'claudia',
      title: 'Zopf backen im Holzofen',
      body: 'Kneten, flechten, backen und zwei Zöpfe mit nach Hause nehmen. Bitte eine Schürze mitbringen.',
      event: { ...hours(3, 9, 12), place: 'Ofenhaus, Matzendorf', maxParticipants: 4 },
      guests: ['nina', 'arta', 'luc', 'sandra', 'peter', 'anna'],
    },
    {
      id: 'flickstube',
      host: 'luc',
      title: 'Repair-Café',
      body: 'Toaster, Velo oder Lieblingshose: Wir flicken gemeinsam. Kaffee und Kuchen stehen bereit.',
      event: { ...hours(3, 13.5, 17), place: 'Werkraum im Schulhaus, Laupersdorf' },
      guests: ['luc', 'peter', 'marco'],
    },
    {
      id: 'probetag',
      host: 'ruedi',
      groupIds: ['musikverein'],
      title: 'Probetag für das Jahreskonzert',
      body: 'Am Morgen Registerproben, am Nachmittag Gesamtprobe. Das Mittagessen offeriert der Verein.',
      event: { ...days(16, 16), place: 'Singsaal Balsthal' },
      guests: ['ruedi', 'nina', 'luc'],
    },
    {
      id: 'vollmond',
      host: 'urs',
      title: 'Abendwanderung mit Fondue',
      body: 'Zwei Stunden gemütlich bergauf, oben gibt es Fondue. Gute Schuhe und eine Stirnlampe sind Pflicht.',
      event: { ...hours(9, 18, 23), place: 'Bahnhof Balsthal', maxParticipants: 12 },
      guests: ['urs', 'anna', 'nina', 'ruedi', 'claudia'],
    },
    {
      id: 'kleidertausch',
      host: 'arta',
      title: 'Kleidertausch',
      body: 'Gut erhaltene Kleider bringen und andere mitnehmen.',
      event: { ...hours(12, 14, 17), place: 'Kultursaal Balsthal' },
      guests: ['nina', 'sandra'],
    },
    {
      id: 'fotoausstellung',
      host: 'vreni',
      title: 'Fotoausstellung «Das Thal von früher»',
      body: 'Über hundert Bilder aus privaten Alben. Der Eintritt ist frei.',
      event: { ...days(-1, 2), place: 'Altes Schulhaus, Aedermannsdorf' },
      guests: ['heidi', 'peter'],
    },
  ];
}

export async function seedEvents({ people, services }: Demo): Promise<void> {
  for (const [index, { host, guests, ...post }] of plansFrom(services.now()).entries()) {
    const author = people[host].ago(3 * HOUR + index * DAY);
    const visibility = post.groupIds ? 'groupInternal' : 'region';
    await author.call(savePost, { ...post, type: 'event', visibility });
    for (const guest of guests) {
      await people[guest].call(answerEvent, { postId: post.id, going: true });
    }
  }
  await people.arta.call(cancelEvent, { postId: 'kleidertausch' });
}
