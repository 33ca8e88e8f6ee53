import { DAY, HOUR } from '@/domain/durations';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { saveGroup } from '@/functions/src/groups/saveGroup';
import { saveTeam } from '@/functions/src/groups/teams';

import type { Demo } from './demo';
import { seedGroupPosts } from './groupPosts';
import { admit } from './members';

const LONG_AGO = 60 * DAY;

async function seedBrassBand({ people, pictures }: Demo): Promise<void> {
  const { ruedi, anna, heidi, urs, nina, peter, luc, arta } = people;
  const groupId = 'musikverein';
  const [portraitImageUrl] = await pictures(ruedi, 'band');
  const president = ruedi.ago(LONG_AGO);
  await president.call(saveGroup, {
    id: groupId,
    name: 'Musikverein Lindenklang',
    kind: 'club',
    joinMode: 'request',
    description:
      'Blasmusik vom Marsch bis zur Filmmusik, seit 1921. Wir proben jeden Dienstag um 20 Uhr im Singsaal. Wer ein Instrument spielt oder eines lernen möchte, darf einfach vorbeikommen.',
    websiteUrl: 'https://lindenklang.example',
    portraitImageUrl,
  });
  await admit(president, groupId, nina, 'admin');
  await admit(president, groupId, luc, 'editor');
  for (const member of [anna, heidi, urs, peter]) await admit(president, groupId, member);

  const teams = { Vorstand: [ruedi, nina, luc], Festwirtschaft: [ruedi, anna, heidi, urs] };
  for (const [name, members] of Object.entries(teams)) {
    const add = members.map(({ id }) => id);
    await president.call(saveTeam, { id: name.toLowerCase(), groupId, name, add });
  }
  await arta.ago(2 * HOUR).call(changeMembership, { groupId, action: 'join' });
}

async function seedOpenGroups({ people, pictures }: Demo): Promise<void> {
  const { claudia, sandra, vreni, heidi, nina, marco, ruedi, arta, luc, peter } = people;
  await claudia.ago(LONG_AGO).call(saveGroup, {
    id: 'hofladen',
    name: 'Hofladen Meister',
    kind: 'business',
    joinMode: 'open',
    description: 'Gemüse, Eier, Honig und Most von unserem Hof.',
    openingHours: 'Mi und Fr 14–18 Uhr\nSa 8–12 Uhr',
    address: 'Lindenhof 3, 4713 Matzendorf',
    phone: '062 000 20 30',
    email: 'laden@example.ch',
    websiteUrl: 'https://hofladen-meister.example',
    portraitImageUrl: (await pictures(claudia, 'vegetables'))[0],
  });
  await sandra.ago(LONG_AGO).call(saveGroup, {
    id: 'gemeinde',
    name: 'Gemeinde Balsthal',
    kind: 'institution',
    joinMode: 'open',
    description: 'Mitteilungen aus Gemeinderat, Verwaltung und Werkhof.',
    openingHours: 'Mo–Fr 8–11.30 Uhr, Do auch 14–18 Uhr',
    address: 'Dorfplatz 1, 4710 Balsthal',
    phone: '062 000 20 10',
    email: 'gemeinde@example.ch',
    portraitImageUrl: (await pictures(sandra, 'square'))[0],
  });
  await vreni.ago(LONG_AGO).call(saveGroup, {
    id: 'turnverein',
    name: 'Turnverein Dünnerntal',
    kind: 'club',
    joinMode: 'open',
    description:
      'Vom Kinderturnen bis zur Seniorenriege: Bei uns bewegt sich das ganze Tal. Schnuppern ist jederzeit möglich.',
    portraitImageUrl: (await pictures(vreni, 'gymnastics'))[0],
  });

  const members = {
    hofladen: [heidi, vreni],
    gemeinde: [heidi, nina, marco, ruedi, arta],
    turnverein: [arta, luc, peter, marco],
  };
  for (const [groupId, joining] of Object.entries(members)) {
    for (const person of joining) await person.call(changeMembership, { groupId, action: 'join' });
  }
}

export async function seedGroups(demo: Demo): Promise<void> {
  await seedBrassBand(demo);
  await seedOpenGroups(demo);
  await seedGroupPosts(demo);
}
