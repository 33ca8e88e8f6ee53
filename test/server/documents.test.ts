import { MAX_DOCUMENT_BYTES } from '@/domain/documents';
import { deletePost } from '@/functions/src/posts/deletePost';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { exportData } from '@/functions/src/privacy/exportData';
import { edit, startEdit, storedPost } from '../support/edits';
import { dismiss, moderatorOf, report, targetOf } from '../support/moderation';
import { refusalOf, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, beat;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, beat] = [await village.resident('Anna'), await village.resident('Beat')];
});

const pdfOf = (owner, name = 'Budget.pdf') => ({
  url: server.uploadPicture(owner),
  name,
  size: 900,
});

async function isStored({ url }) {
  await server.runJobs();
  return server.pictures.has(url);
}

test('a PDF leaves the store when it is taken out, or its post is deleted', async () => {
  const [budget, agenda] = [pdfOf(anna), pdfOf(anna, 'Agenda.pdf')];
  const post = await publish(anna, { documents: [budget, agenda] });
  const saveOlderEdit = await startEdit(anna, post);
  await edit(anna, post, { documents: [agenda] });
  await saveOlderEdit({ title: 'Corrected' });
  await publish(anna, { ...post, documents: undefined });
  expect((await storedPost(post)).documents).toEqual([agenda]);
  expect([await isStored(budget), await isStored(agenda)]).toEqual([false, true]);
  await anna.call(deletePost, { postId: post.id });
  expect(await isStored(agenda)).toBe(false);
});

test("a fourth PDF, a large one and someone else's are refused", async () => {
  const refusals = [
    [1, 2, 3, 4].map(() => pdfOf(anna)),
    [{ ...pdfOf(anna), size: MAX_DOCUMENT_BYTES + 1 }],
    [pdfOf(beat)],
  ].map((documents) => refusalOf(publish(anna, { documents })));
  expect(await Promise.all(refusals)).toEqual(['tooMany', 'pdfTooLarge', 'foreignPicture']);
});

test("a PDF is in its owner's export, and goes with their account", async () => {
  const pdf = pdfOf(anna);
  const post = await publish(anna, { documents: [pdf, pdfOf(anna, 'Agenda.pdf')] });
  expect(JSON.stringify(await anna.call(exportData, {}))).toContain('Budget.pdf');
  await anna.call(deleteAccount, {});
  expect(await isStored(pdf)).toBe(false);
  expect(await storedPost(post)).toMatchObject({ documents: [], documentUrls: [] });
});

test('a reported PDF is kept until a moderator has decided', async () => {
  const moderator = await moderatorOf(village, 'Marco');
  const pdf = pdfOf(anna);
  const post = await publish(anna, { documents: [pdf] });
  await report(beat, targetOf('post', post));
  await edit(anna, post, { documents: [] });
  expect(await isStored(pdf)).toBe(true);
  await dismiss(moderator, targetOf('post', post));
  expect(await isStored(pdf)).toBe(false);
});
