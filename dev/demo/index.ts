import type { ServerServices } from '@/functions/src/core/services';

import { drawPdf } from '../artwork/pdf';
import { drawScene } from '../artwork/scenes';
import { seedChat } from './chat';
import { seedDeciding } from './deciding';
import type { Demo } from './demo';
import { seedEvents } from './events';
import { seedFamilies } from './families';
import { seedFeed } from './feed';
import { seedGroups } from './groups';
import { seedGuests } from './guests';
import { seedHelp } from './help';
import { seedImports } from './imports';
import { seedInboxes } from './inboxes';
import { DEMO_PEOPLE, demoPhone } from './logins';
import { seedForgottenItems, seedMarket } from './market';
import { seedModeration } from './moderation';
import { seedNotices } from './notices';
import { seedOfficialNotices } from './officialNotices';
import { seedPeople } from './people';
import { seedPublicPosts } from './publicPosts';
import { seedRegion } from './region';
import { signUp } from './resident';
import { seedSeries } from './series';
import { seedShifts } from './shifts';

async function signUpResidents(services: ServerServices): Promise<Demo['people']> {
  const people = {} as Demo['people'];
  for (const person of Object.keys(DEMO_PEOPLE) as (keyof typeof DEMO_PEOPLE)[]) {
    const [firstName, lastName, postalCode] = DEMO_PEOPLE[person];
    const phone = demoPhone(person);
    people[person] = await signUp(services, { firstName, lastName, postalCode, phone });
  }
  return people;
}

/** Fills an empty database with the Thal district, through the server's own code. */
export async function seedDemo(
  services: ServerServices,
  storeFile: (ownerId: string, content: Buffer, type?: string) => Promise<string>,
): Promise<void> {
  await seedRegion();
  const demo: Demo = {
    services,
    people: await signUpResidents(services),
    pictures: (owner, ...scenes) =>
      Promise.all(scenes.map(async (scene) => storeFile(owner.id, await drawScene(scene)))),
    async pdf(owner, heading, ...lines) {
      const content = drawPdf(heading, ...lines);
      const url = await storeFile(owner.id, content, 'application/pdf');
      return { url, name: `${heading}.pdf`, size: content.length };
    },
  };
  await seedPeople(demo);
  await seedGroups(demo);
  await seedGuests(demo);
  await seedFeed(demo);
  await seedNotices(demo);
  await seedHelp(demo);
  await seedMarket(demo);
  await seedForgottenItems(demo);
  await seedEvents(demo);
  await seedSeries(demo);
  await seedFamilies(demo);
  await seedShifts(demo);
  await seedDeciding(demo);
  await seedImports(demo);
  await seedOfficialNotices(demo);
  await seedPublicPosts(demo);
  await seedModeration(demo);
  await seedChat(demo);
  await seedInboxes(demo);
}
