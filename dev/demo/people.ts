import type { ProfileChanges } from '@/domain/accounts/profile';
import { profiles } from '@/functions/src/core/collections';
import type { SceneName } from '../artwork/scenes';
import type { Demo } from './demo';
import type { DemoPerson } from './logins';

const PROFILES: [DemoPerson, ProfileChanges, ...photo: SceneName[]][] = [
  [
    'anna',
    { bio: 'Seit drei Jahren in Balsthal, mit zwei Kindern und einem viel zu grossen Garten.' },
  ],
  ['ruedi', { bio: 'Vereinsmensch durch und durch. Wer mitmachen will, darf mir gern schreiben.' }],
  ['claudia', { bio: 'Bäuerin in Matzendorf. Am Samstag stehe ich im Hofladen.' }, 'vegetables'],
  [
    'marco',
    { bio: 'Ich schaue hier nach dem Rechten. Sonst bin ich mit dem Velo unterwegs.' },
    'bicycle',
  ],
  ['sandra', { bio: 'Gemeindeschreiberin. Amtliches bitte am Schalter, alles andere gern hier.' }],
  [
    'heidi',
    { bio: 'Pensionierte Lehrerin. Ich jasse gern und suche immer einen vierten Spieler.' },
    'cat',
  ],
  ['luc', { bio: 'Aus Moutier über den Berg gezügelt. On peut aussi parler français.' }],
  ['arta', { bio: 'Pflegefachfrau bei der Spitex. Ich übersetze gern Albanisch und Deutsch.' }],
  ['urs', { bio: 'Wanderleiter. Ich kenne jeden Weg zwischen Weissenstein und Passwang.' }, 'jura'],
  ['peter', { directoryOptOut: true }],
];

/** People write their profiles without the server. It comes first, so that bylines get the photos. */
export async function seedPeople({ people, pictures }: Demo): Promise<void> {
  await Promise.all(
    PROFILES.map(async ([person, changes, ...photo]) => {
      const [photoUrl = null] = await pictures(people[person], ...photo);
      await profiles()
        .doc(people[person].id)
        .update({ ...changes, photoUrl });
    }),
  );
}
