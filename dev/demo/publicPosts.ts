import { DAY, HOUR } from '@/domain/durations';
import { dayOf, type Period } from '@/domain/time/days';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';

const PUBLIC_EVENT = { type: 'event', visibility: 'region', onWebsite: true } as const;

/** Events for Balsthal's public page of the week, and an item whose page has a price. */
export async function seedPublicPosts({ people, pictures, services }: Demo): Promise<void> {
  const { ruedi, sandra } = people;
  const hours = (daysAhead: number, from: number, length: number): Period => {
    const startsAt = dayOf(services.now(), daysAhead) + from * HOUR;
    return { startsAt, endsAt: startsAt + length * HOUR };
  };
  await ruedi.ago(6 * DAY).call(savePost, {
    ...PUBLIC_EVENT,
    id: 'platzkonzert',
    authorGroupId: 'musikverein',
    title: 'Platzkonzert unter der Linde',
    body: 'Märsche, Polkas und Filmmusik. **Der Eintritt ist frei.**\n- Suppe und Würste vom Grill\n- Bei Regen im Kultursaal',
    imageUrls: await pictures(ruedi, 'band'),
    event: { ...hours(5, 17, 2), place: 'Dorfplatz Balsthal' },
  });
  await sandra.ago(6 * DAY).call(savePost, {
    ...PUBLIC_EVENT,
    id: 'mittagstisch',
    authorGroupId: 'gemeinde',
    title: 'Mittagstisch für Seniorinnen und Senioren',
    body: 'Ein warmes Essen in Gesellschaft, für 14 Franken. Wer abgeholt werden möchte, ruft die Kanzlei an.',
    event: { ...hours(4, 11.5, 2), place: 'Pfarreiheim Balsthal' },
  });
  await ruedi.ago(5 * DAY).call(savePost, {
    id: 'notenstaender',
    type: 'marketOffer',
    authorGroupId: 'musikverein',
    visibility: 'region',
    onWebsite: true,
    title: 'Zehn Notenständer',
    body: 'Zusammenklappbar und gut erhalten. Der Erlös geht an die Jugendmusik.',
    market: { priceRappen: 8000, isFree: false, category: 'other' },
  });
}
