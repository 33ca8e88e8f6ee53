import { edit, storedPost } from '../support/edits';
import { publishEvent } from '../support/events';
import { evening } from '../support/series';
import { cutConnection, restoreConnection } from './support/connection';
import { control, expect, fill, shown, tap, test } from './support/test';

test('an edit that waited offline and clashes shows both versions, and keeps all else', async ({
  village,
  phoneOf,
}) => {
  const host = await village.resident('Ruedi');
  const post = await publishEvent(host, evening(7));
  const ruedi = await phoneOf(host);
  await tap(ruedi, 'Card evening', 'link');
  await tap(ruedi, 'Post options');
  await tap(ruedi, 'Edit');
  await cutConnection(ruedi);
  await fill(ruedi, 'Text', 'Bring cards.');
  await fill(ruedi, 'Place', 'School');
  await tap(ruedi, 'Save');
  await edit(host, post, { event: { ...evening(9), place: 'Church' } });
  await restoreConnection(ruedi);

  await tap(ruedi, 'Compare versions');
  await expect(control(ruedi, 'Saved meanwhile', 'radio')).toContainText('Church');
  await tap(ruedi, 'Your version', 'radio');
  await tap(ruedi, 'Save');
  await expect(shown(ruedi, 'Changes saved')).toBeVisible();
  expect(await storedPost(post)).toMatchObject({
    body: 'Bring cards.',
    event: { ...evening(9), place: 'School' },
  });
});
