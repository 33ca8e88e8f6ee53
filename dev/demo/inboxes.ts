import { damageText } from '@/domain/chat/enquiry';
import { DAY, HOUR } from '@/domain/durations';
import { openDamageReport, setEnquiryState } from '@/functions/src/chat/enquiries';
import { openChat } from '@/functions/src/chat/openChat';
import { followGroup } from '@/functions/src/groups/followers';
import { talk } from './chat';
import type { Demo } from './demo';

/** An enquiry in each state. */
async function seedMunicipality(demo: Demo): Promise<void> {
  const { anna, heidi, nina, karin } = demo.people;
  const groupId = 'gemeinde';

  const lamp = await anna.call(openDamageReport, { id: 'lampe', groupId });
  const dark = { where: 'Bahnhofstrasse 12', what: 'Die Strassenlampe brennt nicht mehr.' };
  await talk(demo, lamp.threadId, 4 * DAY, [
    ['anna', damageText(dark)],
    ['karin', 'Danke für die Meldung. Der Werkhof ersetzt die Lampe morgen.'],
    ['anna', 'Besten Dank!'],
  ]);
  await karin.ago(3 * DAY).call(setEnquiryState, { ...lamp, state: 'done' });

  const hall = await heidi.call(openChat, { groupId });
  await talk(demo, hall.threadId, DAY, [
    ['heidi', 'Kann ich das Waldhaus für meinen Achtzigsten mieten?'],
    ['sandra', 'Sehr gern, Frau Ackermann. An welches Datum denken Sie?'],
  ]);

  const swing = await nina.call(openDamageReport, { id: 'schaukel', groupId });
  const loose = {
    where: 'Spielplatz beim Schulhaus',
    what: 'An der Schaukel ist eine Kette lose.',
  };
  await talk(demo, swing.threadId, HOUR, [['nina', damageText(loose), 'playground']]);
}

async function seedFarmShop(demo: Demo): Promise<void> {
  const { anna, urs } = demo.people;
  await anna.call(followGroup, { groupId: 'hofladen', following: true });
  const { threadId } = await urs.call(openChat, { postId: 'honey' });
  await talk(demo, threadId, 3 * HOUR, [['urs', 'Könnten Sie mir drei Gläser reservieren?']]);
}

export async function seedInboxes(demo: Demo): Promise<void> {
  await seedMunicipality(demo);
  await seedFarmShop(demo);
}
