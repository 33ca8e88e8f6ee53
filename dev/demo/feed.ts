import { DAY, HOUR, MINUTE } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { castVote } from '@/functions/src/polls/castVote';
import { savePost } from '@/functions/src/posts/savePost';

import type { Demo } from './demo';
import type { Resident } from './resident';

async function discuss(postId: string, remarks: [Resident, string][]): Promise<void> {
  for (const [index, [person, body]] of remarks.entries()) {
    const earlier = person.ago((remarks.length - index) * 9 * MINUTE);
    await earlier.call(saveComment, { id: `${postId}-${index}`, postId, body });
  }
}

async function vote(postId: string, votersByOption: Resident[][]): Promise<void> {
  for (const [option, voters] of votersByOption.entries()) {
    for (const voter of voters) await voter.call(castVote, { postId, optionId: `${option}` });
  }
}

async function seedNews({ people, pictures }: Demo): Promise<void> {
  const { heidi, urs, nina, arta, anna, luc, peter } = people;
  await heidi.ago(40 * MINUTE).call(savePost, {
    id: 'katze',
    type: 'news',
    visibility: 'municipality',
    title: 'Wem gehört diese Katze?',
    body: 'Sie sitzt seit drei Tagen auf unserem Fenstersims, ist sehr zutraulich und trägt kein Halsband.',
    imageUrls: await pictures(heidi, 'cat'),
  });
  await discuss('katze', [
    [arta, 'Das könnte Mogli von nebenan sein. Ich frage gleich nach.'],
    [nina, 'Ja, das ist unser Mogli! Wir holen ihn heute Abend ab. Merci vielmal!'],
  ]);
  await urs.ago(DAY + 2 * HOUR).call(savePost, {
    id: 'gratweg',
    type: 'news',
    visibility: 'region',
    title: 'Der Gratweg ist wieder offen',
    body: 'Das Sturmholz ist weggeräumt, und die neue Bank steht. Danke an alle, die am Samstag angepackt haben!',
    imageUrls: await pictures(urs, 'jura', 'hike'),
  });
  await luc.ago(2 * DAY).call(savePost, {
    id: 'schulweg',
    type: 'discussion',
    visibility: 'region',
    title: 'Ein Pedibus für den Schulweg?',
    body: 'Am Morgen stauen sich die Autos vor dem Schulhaus. Wer würde einmal pro Woche eine Kindergruppe zu Fuss begleiten?',
  });
  await discuss('schulweg', [
    [anna, 'Gute Idee. Am Dienstag könnte ich übernehmen.'],
    [peter, 'Bei uns läuft das seit zwei Jahren. Ich erzähle gerne, worauf es ankommt.'],
    [heidi, 'Auch Grosseltern machen sicher mit. Ich wäre dabei.'],
  ]);
}

async function seedPolls({ people, pictures, services }: Demo): Promise<void> {
  const { heidi, urs, nina, arta, luc, peter, vreni, marco, ruedi } = people;
  await nina.ago(3 * HOUR).call(savePost, {
    id: 'dorfplatz',
    type: 'poll',
    visibility: 'region',
    title: 'Was fehlt unter der Dorflinde?',
    body: 'Vom Flohmarkt sind 1800 Franken übrig. Wofür setzen wir sie ein?',
    imageUrls: await pictures(nina, 'square'),
    poll: {
      options: ['Eine Rundbank', 'Ein Bücherschrank', 'Eine Pétanque-Bahn'],
      closesAt: services.now() + 6 * DAY,
    },
  });
  await vote('dorfplatz', [[heidi, urs, vreni, ruedi], [arta, nina], [luc]]);

  const lastWeek = (person: Resident): Resident => person.ago(7 * DAY);
  const askUntil = (closesAt: number): Promise<unknown> =>
    lastWeek(vreni).call(savePost, {
      id: 'markttag',
      type: 'poll',
      visibility: 'region',
      title: 'Wann soll der Wochenmarkt stattfinden?',
      body: '',
      poll: { options: ['Freitagnachmittag', 'Samstagmorgen'], closesAt },
    });
  // Its real end comes last, or the job that closes it could run before the votes are in.
  await askUntil(services.now() + DAY);
  await vote('markttag', [[marco].map(lastWeek), [peter, heidi, luc].map(lastWeek)]);
  await askUntil(services.now() - DAY);
}

export async function seedFeed(demo: Demo): Promise<void> {
  await seedNews(demo);
  await seedPolls(demo);
}
