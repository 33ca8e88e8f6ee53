import { DAY, HOUR } from '@/domain/durations';
import { dayOf } from '@/domain/time/days';
import { savePost } from '@/functions/src/posts/savePost';
import { saveWasteKind } from '@/functions/src/waste/saveWasteKind';
import type { Demo } from './demo';

const BY_THE_COUNCIL = {
  type: 'news',
  authorGroupId: 'gemeinde',
  visibility: 'municipality',
} as const;

const AGENDA = ['1. Rechnung des Vorjahrs', '2. Sanierung Schulhaus Rainfeld', '3. Verschiedenes'];

/** A notice with PDFs, one that waits for its day, one that has ended, and waste days by hand. */
export async function seedOfficialNotices({ people, pdf, services }: Demo): Promise<void> {
  const { karin } = people;
  const inDays = (days: number): number => dayOf(services.now(), days);
  await karin.ago(9 * HOUR).call(savePost, {
    ...BY_THE_COUNCIL,
    id: 'einladung',
    title: 'Einladung zur Gemeindeversammlung',
    body: [
      'Alle Stimmberechtigten sind herzlich eingeladen. **Bitte bringen Sie einen Ausweis mit.**',
      `**Traktanden**\n${AGENDA.join('\n')}`,
      'Fragen beantwortet die Kanzlei:\n- 062 000 10 10\n- kanzlei@gemeinde.example.org',
    ].join('\n\n'),
    documents: [
      await pdf(karin, 'Einladung und Traktanden', ...AGENDA),
      await pdf(
        karin,
        'Botschaft Schulhaus',
        'Der Gemeinderat beantragt einen Kredit für das Dach.',
      ),
    ],
    onWebsite: true,
    noComments: true,
    schedule: { publishAt: null, showUntil: inDays(60) + 22 * HOUR },
  });
  await karin.ago(2 * HOUR).call(savePost, {
    ...BY_THE_COUNCIL,
    id: 'baugesuch',
    title: 'Baupublikation: Carport am Lindenweg',
    body: 'Die Pläne liegen **14 Tage** auf der Bauverwaltung auf.',
    documents: [await pdf(karin, 'Baugesuch Lindenweg', 'Neubau eines Carports')],
    onWebsite: true,
    schedule: { publishAt: inDays(5) + 8 * HOUR, showUntil: inDays(19) + 17 * HOUR },
  });
  await karin.ago(12 * DAY).call(savePost, {
    ...BY_THE_COUNCIL,
    id: 'schalter',
    title: 'Schalter am Freitag geschlossen',
    body: 'Die Verwaltung ist an einer Weiterbildung.',
    schedule: { publishAt: null, showUntil: inDays(-8) + 17 * HOUR },
  });

  const zone = { groupId: 'gemeinde', zoneId: 'dorf' };
  await karin.call(saveWasteKind, { ...zone, kind: 'Kehricht', note: 'Bis 7 Uhr bereitstellen' });
  await karin.call(saveWasteKind, {
    ...zone,
    kind: 'Häckseldienst',
    note: 'Nur nach Anmeldung',
    add: [{ day: inDays(24) }, { day: inDays(206) }],
  });
}
