import { DAY, HOUR } from '@/domain/durations';
import { saveComment } from '@/functions/src/comments/saveComment';
import { savePost } from '@/functions/src/posts/savePost';

import type { Demo } from './demo';

export async function seedGroupPosts({ people, services }: Demo): Promise<void> {
  const { ruedi, luc, heidi, urs, vreni } = people;
  await luc.ago(DAY + 5 * HOUR).call(savePost, {
    id: 'schnupperprobe',
    type: 'news',
    authorGroupId: 'musikverein',
    visibility: 'region',
    onWebsite: true,
    title: 'Wir suchen Verstärkung am Schlagzeug',
    body: 'Auch wer lange nicht mehr gespielt hat, ist willkommen. Das Instrument stellen wir zur Verfügung.',
  });
  await vreni.ago(3 * DAY).call(savePost, {
    id: 'kinderturnen',
    type: 'news',
    authorGroupId: 'turnverein',
    visibility: 'region',
    title: 'Im Kinderturnen hat es wieder Platz',
    body: 'Dank zwei neuen Leiterinnen führen wir am Mittwoch eine zweite Gruppe für Vier- bis Sechsjährige.',
  });

  const forum = { visibility: 'groupInternal' as const, groupIds: ['musikverein'] };
  await ruedi.ago(6 * HOUR).call(savePost, {
    ...forum,
    id: 'vereinsreise',
    type: 'poll',
    title: 'Wohin geht die Vereinsreise?',
    body: 'Der Vorstand hat drei Ziele geprüft. Alle liegen im Budget.',
    poll: { options: ['Appenzell', 'Elsass', 'Tessin'], closesAt: services.now() + 10 * DAY },
  });
  await heidi.ago(4 * DAY).call(savePost, {
    ...forum,
    id: 'notenmappe',
    type: 'discussion',
    title: 'Wer hat meine Notenmappe eingepackt?',
    body: 'Sie ist dunkelblau, mit «Klarinette 2» angeschrieben, und lag nach der Probe auf dem Flügel.',
  });
  await urs.ago(4 * DAY - HOUR).call(saveComment, {
    id: 'notenmappe-0',
    postId: 'notenmappe',
    body: 'Das war ich, entschuldige! Ich lege sie dir morgen in den Briefkasten.',
  });
}
