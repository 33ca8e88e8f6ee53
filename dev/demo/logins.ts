/** The demo's invented residents. */
export const DEMO_PEOPLE = {
  anna: ['Anna', 'Brunner', '4710'],
  ruedi: ['Ruedi', 'Fluri', '4710'],
  claudia: ['Claudia', 'Meister', '4713'],
  marco: ['Marco', 'Bianchi', '4710'],
  sandra: ['Sandra', 'Häfeli', '4710'],
  heidi: ['Heidi', 'Ackermann', '4710'],
  luc: ['Luc', 'Béguelin', '4712'],
  arta: ['Arta', 'Krasniqi', '4710'],
  urs: ['Urs', 'Jäggi', '4719'],
  nina: ['Nina', 'von Burg', '4710'],
  peter: ['Peter', 'Tschumi', '4718'],
  vreni: ['Vreni', 'Eggenschwiler', '4714'],
} as const;

/** These live outside the region, and sign up with an invitation. */
export const DEMO_GUESTS = {
  reto: ['Reto', 'Studer', '4600'],
  mirjam: ['Mirjam', 'Wyss', '4702'],
  jonas: ['Jonas', 'Kunz', '4900'],
  karin: ['Karin', 'Lüthi', '4500'],
} as const;

export const DEMO_ACCOUNTS = { ...DEMO_PEOPLE, ...DEMO_GUESTS };

export type DemoPerson = keyof typeof DEMO_ACCOUNTS;

/** The code of the band's invitation. */
export const DEMO_INVITATION = 'MARSCH2345';

export function demoPhone(person: DemoPerson): string {
  const position = Object.keys(DEMO_ACCOUNTS).indexOf(person) + 1;
  return `079 000 10 ${String(position).padStart(2, '0')}`;
}

function login(person: DemoPerson, note: string): { name: string; phone: string; note: string } {
  const [firstName, lastName] = DEMO_ACCOUNTS[person];
  return { name: `${firstName} ${lastName}`, phone: demoPhone(person), note };
}

export const DEMO_LOGINS = [
  login('anna', 'resident'),
  login('ruedi', 'club president'),
  login('claudia', 'farm shop'),
  login('marco', 'moderator'),
  login('sandra', 'municipal clerk'),
  login('reto', 'guest in the band'),
  login('karin', 'clerk and guest'),
];
