/** Each child's name is a word, so every other view fails if it shows one. */
import { exportTable } from '@/functions/src/attendance/exportTable';
import { rollCall } from '@/functions/src/attendance/rollCall';
import { answerEvent } from '@/functions/src/events/answerEvent';
import { listEnrolments } from '@/functions/src/people/dependants';
import { addChild } from '../../support/band';
import { isCalledOff, isMember, maySee, seesChildAt } from './whoMaySee';
import { newWord } from './world';

/** Everyone enrols a child in their groups, and takes it along wherever they can still answer. */
export async function bringChildren(world) {
  for (const parent of world.people.filter(({ isGone }) => !isGone)) {
    const groups = world.groups.filter((group) => isMember(parent, group));
    const events = world.posts.filter(
      (post) => post.coming.has(parent) && maySee(parent, post) && !isCalledOff(post),
    );
    const word = newWord(world);
    parent.child = { word, groups, events };
    await addChild(
      parent,
      word,
      groups.map(({ id }) => id),
    );
    for (const { id: postId } of events)
      await parent.call(answerEvent, { postId, going: true, dependantIds: [word] });
  }
}

export function childrenViews(person, { people, posts, groups }) {
  const unlessRefused = (call, input) =>
    person.call(call, input).catch(({ code }) => {
      expect(['forbidden', 'notFound']).toContain(code);
    });
  const parents = people.filter(({ child }) => child);
  const childrenOf = (isShown) => parents.filter(isShown).map(({ child }) => child.word);
  const events = posts.filter(({ type }) => type === 'event');
  return [
    [
      'roll calls',
      Promise.all(events.map(({ id }) => unlessRefused(rollCall, { postId: id }))),
      childrenOf((parent) => events.some((post) => seesChildAt(post, person, parent))),
    ],
    [
      'enrolments',
      Promise.all(
        groups.flatMap(({ id: groupId }) => [
          unlessRefused(listEnrolments, { groupId }),
          unlessRefused(exportTable, { table: 'members', groupId, format: 'csv' }),
        ]),
      ),
      childrenOf(({ child }) => child.groups.some(({ owner }) => owner === person)),
    ],
  ];
}
