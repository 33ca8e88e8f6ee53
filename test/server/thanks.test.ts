import { ownAnswers, posts } from '@/functions/src/core/collections';
import { thankPost } from '@/functions/src/posts/thankPost';
import { read, refusalOf, server } from '../support/server';
import { publish } from '../support/village';

test('a reader thanks once and can take it back, which changes nothing else', async () => {
  const village = await server.foundVillage();
  const [anna, nora] = [await village.resident('Anna'), await village.resident('Nora')];
  const max = await village.resident('Max', village.matzendorf);
  const { id: postId } = await publish(anna.ago(1000), { visibility: 'municipality' });
  const thank = (person, thanks) => person.call(thankPost, { postId, thanks });
  const before = await read(posts().doc(postId));

  await Promise.all([thank(nora, true), thank(nora, true)]);
  expect(await read(posts().doc(postId))).toEqual({ ...before, thanksCount: 1 });
  expect(await read(ownAnswers().doc(nora.id))).toEqual({ thankedIds: [postId] });
  await thank(nora, false);
  expect(await read(posts().doc(postId))).toEqual(before);
  expect(await refusalOf(thank(max, true))).toBe('notFound');
});
