import { fullName } from '@/domain/accounts/user';
import type { Group } from '@/domain/groups/group';
import { prefixesToFind, sortKey } from '@/domain/words';
import { groups, municipalities, profiles, users } from '@/functions/src/core/collections';
import { internationalNumber, phoneNumberRef } from '@/functions/src/people/phoneNumbers';

export async function userIdWith(phone: string): Promise<string> {
  const known = (await phoneNumberRef(internationalNumber(phone).number).get()).data();
  if (!known) throw new Error(`No account has the number ${phone}.`);
  return known.userId;
}

/** By number, or by full name or id: an account can lose its number, or a thief change it. */
export async function userIdOf(person: string): Promise<string> {
  if (!/\p{L}/u.test(person)) return userIdWith(person);
  if (!(await profiles().where('id', '==', person).get()).empty) return person;

  const similar = profiles().where('searchPrefixes', 'array-contains-any', prefixesToFind(person));
  const named = (await similar.get()).docs
    .map((doc) => doc.data())
    .filter((profile) => sortKey(fullName(profile)) === sortKey(person));
  if (!named[0]) throw new Error(`No account has the name or id "${person}".`);
  if (named.length === 1) return named[0].id;
  const ids = await Promise.all(named.map(({ id }) => describeAccount(id)));
  throw new Error(`Several accounts have that name. Give the id: ${ids.join(', ')}.`);
}

async function describeAccount(id: string): Promise<string> {
  const user = (await users().doc(id).get()).data();
  return `${id} (${user?.postalCode}, ${user?.phone ?? 'no number'})`;
}

export async function nameOfMunicipality(number: string): Promise<string> {
  const { docs } = await municipalities().where('id', '==', number).get();
  if (!docs[0]) throw new Error(`No region has a municipality with the number ${number}.`);
  return docs[0].data().name;
}

export async function groupCalled(nameOrId: string): Promise<Group> {
  const byId = await groups().where('id', '==', nameOrId).get();
  const { docs } = byId.empty
    ? await groups().where('sortKey', '==', sortKey(nameOrId)).get()
    : byId;
  const [group, ...namesakes] = docs.map((doc) => doc.data());
  if (!group) throw new Error(`No group has the name or id "${nameOrId}".`);
  if (namesakes.length === 0) return group;
  const ids = [group, ...namesakes].map(
    ({ id, municipalityName }) => `${id} (${municipalityName})`,
  );
  throw new Error(`Several groups have that name. Give the id: ${ids.join(', ')}.`);
}
