import type { Resident } from '@/dev/demo/resident';
import { rollCall } from '@/functions/src/attendance/rollCall';
import { saveDependant } from '@/functions/src/people/dependants';
import { admit, foundGroup } from './groups';

/** The child's id is its name in lower case. */
export function addChild(
  parent: Resident,
  firstName: string,
  groupIds: string[] = [],
  teamIds: string[] = [],
) {
  return parent.call(saveDependant, { id: firstName.toLowerCase(), firstName, groupIds, teamIds });
}

/** A club with its president and two members, of whom Nina has enrolled her daughter Lea. */
export async function foundBand(resident: (name: string) => Promise<Resident>) {
  const [ruedi, nina, beat] = await Promise.all([
    resident('Ruedi Fluri'),
    resident('Nina Burg'),
    resident('Beat Zemp'),
  ]);
  const { id: groupId } = await foundGroup(ruedi);
  for (const member of [nina, beat]) await admit(ruedi, groupId, member);
  await addChild(nina, 'Lea', [groupId]);
  const asBand = { authorGroupId: groupId, visibility: 'groups' } as const;
  return { ruedi, nina, beat, groupId, asBand };
}

/** By first name, as that organiser sees them. */
export async function statesAt(post: { id: string }, organiser: Resident) {
  const { entries } = await organiser.call(rollCall, { postId: post.id });
  return Object.fromEntries(entries.map(({ name, state }) => [name.split(' ')[0], state]));
}
