import type { Group } from '@/domain/groups/group';
import { sortKey } from '@/domain/words';
import { groups, municipalities } from '@/functions/src/core/collections';
import { internationalNumber, phoneNumberRef } from '@/functions/src/people/phoneNumbers';

export async function userIdWith(phone: string): Promise<string> {
  const known = (await phoneNumberRef(internationalNumber(phone).number).get()).data();
  if (!known) throw new Error(`No account has the number ${phone}.`);
  return known.userId;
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
