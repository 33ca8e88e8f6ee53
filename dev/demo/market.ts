import { DAY, HOUR } from '@/domain/durations';
import { bookmarks } from '@/functions/src/core/collections';
import { closeGroup } from '@/functions/src/groups/closeGroup';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { lendItem } from '@/functions/src/market/loans';
import { watchMarket } from '@/functions/src/market/watches';
import { markPost } from '@/functions/src/posts/markPost';
import { savePost } from '@/functions/src/posts/savePost';

import type { Demo } from './demo';

// prettier-ignore
const OFFERS = [
  ['nina', 'bicycle', 'children', 4500, 'Kindervelo, 16 Zoll', 'Zwei Kinder haben darauf fahren gelernt. Neue Pneus.'],
  ['claudia', 'honey', 'food', 1450, 'Waldhonig, 500 g', 'Von unseren eigenen Völkern. Im Hofladen, solange er reicht.'],
  ['luc', 'sofa', 'furniture', null, 'Sofa zum Abholen', 'Bequem und sauber. Zwei starke Leute mitbringen.'],
  ['urs', 'sledge', 'sport', 3000, 'Holzschlitten', 'Platz für zwei, die Kufen sind frisch geschliffen.'],
  ['claudia', 'vegetables', 'food', 2400, 'Gemüsekorb der Woche', 'Rüebli, Lauch, Randen und Kartoffeln für vier Personen.'],
  ['vreni', 'table', 'furniture', 18000, 'Esstisch aus Eiche', 'Massiv, 160 × 90 cm, mit Gebrauchsspuren.'],
  ['anna', 'books', 'media', null, 'Eine Kiste Krimis', 'Alle einmal gelesen.'],
] as const;

export async function seedMarket({ people, pictures, services }: Demo): Promise<void> {
  await people.anna.call(watchMarket, { query: 'Velo', watching: true });
  await people.anna.call(watchMarket, { category: 'garden', watching: true });
  for (const [index, [who, scene, category, priceRappen, title, body]] of OFFERS.entries()) {
    await people[who].ago((index * 7 + 1) * HOUR).call(savePost, {
      id: scene,
      type: 'marketOffer',
      authorGroupId: who === 'claudia' ? 'hofladen' : null,
      visibility: 'region',
      title,
      body,
      imageUrls: await pictures(people[who], scene),
      market: { category, priceRappen, isFree: priceRappen === null },
    });
  }
  for (const [createdAt, postId] of ['table', 'honey', 'handyhilfe'].entries())
    await bookmarks.of(people.anna.id).doc(postId).set({ postId, createdAt });
  await people.urs.call(markPost, { postId: 'sledge', mark: 'reserved' });
  await people.claudia.ago(5 * HOUR).call(savePost, {
    id: 'kartoffeln',
    type: 'marketOffer',
    authorGroupId: 'hofladen',
    visibility: 'region',
    title: 'Kartoffeln, festkochend',
    body: 'Ab Samstag hat es wieder.',
    imageUrls: await pictures(people.claudia, 'vegetables'),
    market: { category: 'food', priceRappen: 250, unit: 'kg', isFree: false },
  });
  await people.claudia.call(markPost, { postId: 'kartoffeln', mark: 'soldOut' });
  await people.anna.ago(12 * HOUR).call(savePost, {
    id: 'racletteofen',
    type: 'marketOffer',
    visibility: 'municipality',
    title: 'Racletteofen für acht',
    body: 'Steht bei uns meistens im Keller. Bitte sauber zurückbringen.',
    market: { category: 'household', isFree: true, forLending: true },
  });
  await people.anna.call(lendItem, { postId: 'racletteofen', until: services.now() + 5 * DAY });
  await people.peter.ago(60 * HOUR).call(savePost, {
    id: 'mostpresse',
    type: 'marketSeek',
    visibility: 'region',
    title: 'Kleine Mostpresse',
    body: 'Darf auch alt sein, Hauptsache dicht.',
    market: { category: 'garden', isFree: false },
  });
}

/** One that Anna is asked about after 60 days, and one that only My posts shows, since its group closed. */
export async function seedForgottenItems({ people }: Demo): Promise<void> {
  const anna = people.anna.ago(60 * DAY + HOUR);
  const offer = { type: 'marketOffer', market: { category: 'household', isFree: true } } as const;
  await anna.call(savePost, {
    ...offer,
    id: 'stehlampe',
    visibility: 'region',
    title: 'Stehlampe',
    body: 'Mit Stoffschirm, funktioniert.',
  });

  const groupId = 'tauschring';
  const lately = people.anna.ago(20 * DAY);
  await lately.call(saveGroup, {
    id: groupId,
    name: 'Tauschring',
    kind: 'club',
    joinMode: 'open',
    description: 'Wir tauschen, was übrig ist.',
  });
  await lately.call(savePost, {
    ...offer,
    id: 'glaeser',
    visibility: 'groups',
    groupIds: [groupId],
    title: 'Einmachgläser',
    body: 'Zwei Dutzend, mit Deckeln.',
  });
  await lately.call(closeGroup, { groupId });
}
