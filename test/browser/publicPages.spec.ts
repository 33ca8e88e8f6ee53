import AxeBuilder from '@axe-core/playwright';
import { functionUrl } from '@/dev/addresses';
import { drawPdf } from '@/dev/artwork/pdf';
import { posts } from '@/functions/src/core/collections';
import { transact } from '@/functions/src/core/transaction';
import { changeMembership } from '@/functions/src/groups/changeMembership';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { followSchedule } from '@/functions/src/posts/schedule';
import { foundGroup } from '../support/groups';
import { publish } from '../support/village';
import { chooseDate, openMoreOptions } from './support/composer';
import { control, expect, fill, shown, tap, test } from './support/test';

const DESK = { viewport: { width: 1280, height: 800 } };

/** A prompt stands in for the share sheet. */
async function sharedLink(page) {
  const shared = page.waitForEvent('dialog').then(async (prompt) => {
    await prompt.dismiss();
    return prompt.defaultValue();
  });
  await tap(page, 'Share');
  return shared;
}

/** The emulators' clock cannot be moved, so the post's time is. */
async function letItsTimeCome(postId) {
  const now = Date.now();
  await posts().doc(postId).update({ 'schedule.publishAt': now });
  await transact((tx) => followSchedule.step({ postId }, { tx, now }));
}

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id }) => id)).toEqual([]);
}

test('a clerk who is a guest takes a scheduled PDF notice to its public page', async ({
  village,
  phoneOf,
  newPhone,
}) => {
  const sandra = await village.resident('Sandra');
  const { id: groupId } = await foundGroup(sandra, { name: 'Town hall', kind: 'institution' });
  await setOfficial(groupId, village.balsthal.id);
  const karin = await village.guest('Karin', sandra, groupId);
  const promotion = { groupId, action: 'setRole', userId: karin.id, role: 'editor' };
  await sandra.call(changeMembership, promotion);
  const [desk, visitor] = await Promise.all([phoneOf(karin, DESK), newPhone(DESK)]);
  const pdf = drawPdf('Agenda');

  await tap(desk, 'New post');
  await fill(desk, 'Title', 'Village assembly');
  await openMoreOptions(desk);
  const [chooser] = await Promise.all([
    desk.waitForEvent('filechooser'),
    tap(desk, 'Attach a PDF'),
  ]);
  await chooser.setFiles({ name: 'Agenda.pdf', mimeType: 'application/pdf', buffer: pdf });
  await control(desk, 'Remove Agenda.pdf').waitFor();
  await tap(desk, 'Also on our website', 'switch');
  await tap(desk, 'Publish later', 'switch');
  await chooseDate(desk, 2, 'Publish on');
  await tap(desk, 'Schedule');

  const saved = posts().where('authorGroupId', '==', groupId);
  await expect.poll(async () => (await saved.get()).size).toBe(1);
  const [{ id: postId }] = (await saved.get()).docs;
  const early = await visitor.goto(`${functionUrl('pages')}/post/${postId}/en`);
  expect(early.status()).toBe(404);

  await letItsTimeCome(postId);
  await desk.goto(`/group/${groupId}`);
  await tap(desk, 'This week in the village');
  await visitor.goto(await sharedLink(desk));
  await expectAccessible(visitor);
  await tap(visitor, 'Village assembly', 'link');
  await expect(control(visitor, 'Village assembly', 'heading')).toBeVisible();
  await expectAccessible(visitor);
  expect(await visitor.content()).not.toMatch(new RegExp(`Karin|${karin.id}`));
  const file = await fetch(await control(visitor, /^Agenda\.pdf/, 'link').evaluate((a) => a.href));
  expect(file.headers.get('Content-Type')).toBe('application/pdf');
  expect(Buffer.from(await file.arrayBuffer())).toEqual(pdf);

  await desk.goto(`/post/${postId}`);
  await tap(desk, 'Post options');
  expect(await sharedLink(desk)).toBe(visitor.url());
});

test('the link to any other post shows nothing, and opens it for a reader', async ({
  village,
  phoneOf,
}) => {
  const anna = await village.resident('Anna');
  const post = await publish(anna);
  const page = await phoneOf(anna, { at: `/post/${post.id}` });
  await tap(page, 'Post options');
  await page.goto(await sharedLink(page));
  expect(await page.content()).not.toContain(post.title);
  await tap(page, 'Open in the browser', 'link');
  await expect(shown(page, post.body)).toBeVisible();
});
