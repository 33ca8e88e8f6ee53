import { DAY, HOUR } from '@/domain/durations';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { invitation, invitations } from '@/functions/src/groups/invitations';
import { approveRequests } from '@/functions/src/groups/requests';
import { saveTeam } from '@/functions/src/groups/teams';
import { savePost } from '@/functions/src/posts/savePost';
import type { Demo } from './demo';
import { DEMO_GUESTS, DEMO_INVITATION, demoPhone } from './logins';
import { signUp, type Resident } from './resident';

/** Adds the guest to the demo's people. */
async function signUpGuest(
  { services, people }: Demo,
  person: keyof typeof DEMO_GUESTS,
  invitation: string,
): Promise<Resident> {
  const [firstName, lastName, postalCode] = DEMO_GUESTS[person];
  const phone = demoPhone(person);
  people[person] = await signUp(services, { firstName, lastName, postalCode, phone, invitation });
  return people[person];
}

/** Two are in, and a third waits. */
async function seedBandGuests(demo: Demo): Promise<void> {
  const { ruedi } = demo.people;
  const groupId = 'musikverein';
  await ruedi.call(invitation, { groupId });
  await invitations().doc(groupId).update({ code: DEMO_INVITATION });
  const reto = await signUpGuest(demo, 'reto', DEMO_INVITATION);
  const mirjam = await signUpGuest(demo, 'mirjam', DEMO_INVITATION);
  await signUpGuest(demo, 'jonas', DEMO_INVITATION);
  await ruedi.call(approveRequests, { groupId, userIds: [reto.id, mirjam.id] });
  await ruedi.call(saveTeam, { id: 'festwirtschaft', groupId, add: [reto.id] });

  await reto.ago(2 * DAY).call(savePost, {
    id: 'mitfahren',
    type: 'discussion',
    title: 'Fahrgemeinschaft ab Olten',
    body: 'Ich fahre jeden Dienstag um 19.15 Uhr über Oensingen zur Probe. Drei Plätze sind frei, die Tuba hat den Kofferraum.',
    visibility: 'groupInternal',
    groupIds: [groupId],
  });
  await ruedi.ago(3 * DAY + 2 * HOUR).call(savePost, {
    id: 'einkauf',
    type: 'news',
    title: 'Einkauf für die Festwirtschaft',
    body: 'Würste und Brot sind bestellt. Wer kann am Freitag die Getränke abholen?',
    authorGroupId: groupId,
    visibility: 'team',
    teamId: 'festwirtschaft',
  });
}

async function seedGuestClerk(demo: Demo): Promise<void> {
  const { sandra } = demo.people;
  const groupId = 'gemeinde';
  const { code } = await sandra.call(invitation, { groupId });
  const { id: userId } = await signUpGuest(demo, 'karin', code);
  await sandra.call(changeMembership, { groupId, userId, action: 'setRole', role: 'admin' });
}

export async function seedGuests(demo: Demo): Promise<void> {
  await seedBandGuests(demo);
  await seedGuestClerk(demo);
}
