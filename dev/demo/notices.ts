import { DAY, HOUR } from '@/domain/durations';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { savePost } from '@/functions/src/posts/savePost';
import { thankPost } from '@/functions/src/posts/thankPost';
import type { Demo } from './demo';

/** What the municipality and the brass band have to say. */
export async function seedNotices({ people, pictures, services }: Demo): Promise<void> {
  const { sandra, ruedi, heidi, urs, nina, arta, vreni } = people;
  await setOfficial('gemeinde', '2422');
  await sandra.ago(4 * HOUR).call(savePost, {
    id: 'rohrbruch',
    type: 'news',
    authorGroupId: 'gemeinde',
    visibility: 'municipality',
    onWebsite: true,
    title: 'Rohrbruch: Trinkwasser bitte abkochen',
    body: 'Im Oberdorf ist eine Leitung gebrochen. Kochen Sie Wasser zum Trinken und Zähneputzen ab, bis wir Entwarnung geben.',
    imageUrls: await pictures(sandra, 'roadworks'),
    alert: {
      endsAt: Math.ceil(services.now() / HOUR) * HOUR + 2 * DAY,
      translation: {
        language: 'fr',
        title: 'Rupture de conduite : faites bouillir l’eau',
        body: 'Une conduite a cédé dans le haut du village. Faites bouillir l’eau potable jusqu’à la fin de l’alerte.',
      },
    },
  });
  await ruedi.ago(6 * HOUR).call(savePost, {
    id: 'musiktag',
    type: 'news',
    authorGroupId: 'musikverein',
    visibility: 'region',
    onWebsite: true,
    title: 'Zweiter Rang am Musiktag!',
    body: 'Wir sind stolz und ein bisschen heiser. Herzlichen Dank an alle, die mitgereist sind.',
    imageUrls: await pictures(ruedi, 'band'),
  });
  await ruedi.ago(DAY).call(savePost, {
    id: 'uniformen',
    type: 'discussion',
    visibility: 'groupInternal',
    groupIds: ['musikverein'],
    title: 'Neue Uniformen: jetzt oder zum Jubiläum?',
    body: 'Die Offerte liegt im Probelokal auf. Was meint ihr?',
  });

  const thanks = {
    musiktag: [heidi, urs, nina, arta, vreni],
    gratweg: [ruedi, heidi, nina],
    katze: [nina],
  };
  for (const [postId, thankers] of Object.entries(thanks)) {
    for (const person of thankers) await person.call(thankPost, { postId, thanks: true });
  }
}
