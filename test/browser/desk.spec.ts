import { chatBetween, say } from '@/dev/demo/messages';
import { devServices } from '@/dev/functions/services';
import { askForCode, enterCode } from '@/dev/tools/browser/signIn';
import { threadLink } from '@/domain/chat/thread';
import { messages, users } from '@/functions/src/core/collections';
import { publish } from '../support/village';
import { cutConnection, LATER_SCRIPTS, restoreConnection } from './support/connection';
import { storedText } from './support/files';
import { cameraPhoto } from './support/photos';
import { answer } from './support/settings';
import { card, control, expect, fill, shown, tap, test } from './support/test';

const DESK = { viewport: { width: 1280, height: 800 } };
const SIGN_IN = 'I already have an account';

async function newTab(page, address) {
  const tab = await page.context().newPage();
  await tab.goto(address);
  return tab;
}

/** Drops or pastes a file. */
const handOver = (page, how, name, type, content) =>
  page.evaluate(
    ([how, name, type, bytes]) => {
      const data = new DataTransfer();
      data.items.add(new File([new Uint8Array(bytes)], name, { type }));
      const Event = how === 'drop' ? DragEvent : ClipboardEvent;
      dispatchEvent(new Event(how, { dataTransfer: data, clipboardData: data }));
    },
    [how, name, type, [...content]],
  );

test('a clerk answers a chat by keyboard, and drops and pastes into a post', async ({
  village,
  phoneOf,
}) => {
  const [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
  await say(devServices, beat, {
    threadId: await chatBetween(beat, anna),
    text: 'Is the hall free?',
  });
  const page = await phoneOf(anna, DESK);
  await expect(page).toHaveTitle('(1) Tilia');

  await page.getByRole('button', { name: /^Chats/ }).press('Enter');
  const row = page.getByRole('link', { name: /^Beat/ });
  await row.press('Enter');
  await expect(card(page, 'Is the hall free?')).toBeVisible();
  await expect(row).toHaveCSS('outline-style', 'solid');
  await expect(page).toHaveTitle('Tilia');
  await fill(page, 'Your message', 'It is');
  await page.keyboard.press('Enter');
  await expect(row).toContainText('It is');

  await control(page, 'Events', 'tab').press('Space');
  await control(page, 'Month', 'tab').waitFor();
  await control(page, 'Sign out').press('Tab');
  await expect(control(page, 'New event')).toBeFocused();
  await control(page, 'Events', 'tab').press('ArrowUp');
  await page.keyboard.press('Enter');
  await tap(page, 'New post');
  await fill(page, 'Title', 'The new hall');
  await handOver(page, 'drop', 'hall.jpg', 'image/jpeg', await cameraPhoto());
  await control(page, 'Remove photo 1').waitFor();
  await handOver(page, 'paste', 'stage.jpg', 'image/jpeg', await cameraPhoto());
  await control(page, 'Remove photo 2').waitFor();
  await page.reload();
  await expect(control(page, 'Title', 'textbox')).toHaveValue('The new hall');
  await expect(control(page, 'Remove photo 2')).toBeVisible();
});

test('a date is typed key by key, and typed over', async ({ village, phoneOf }) => {
  const page = await phoneOf(await village.resident('Sandra'), {
    ...DESK,
    at: '/compose?type=event',
  });
  // Day and month are alike, since their order depends on the browser's language.
  for (const [keys, date] of Object.entries({ '03032037': '2037-03-03', 11112038: '2038-11-11' })) {
    await control(page, 'Title', 'textbox').press('Tab');
    await page.keyboard.type(keys);
    await expect(page.getByLabel('Starts: date')).toHaveValue(date);
    await expect(page.getByLabel('Ends: date')).toHaveValue(date);
  }
});

test('a mistake scrolls into view, and a second Enter answers no question', async ({
  village,
  phoneOf,
}) => {
  const page = await phoneOf(await village.resident('Sandra'), {
    ...DESK,
    at: '/compose?type=event',
  });
  await fill(page, 'Title', 'Assembly');
  await fill(page, 'Place', 'Hall');
  await tap(page, 'More options');
  await tap(page, 'Ask for helpers');
  await control(page, 'Attach a PDF').focus();
  const date = page.getByLabel('Starts: date');
  await expect(date).not.toBeInViewport();
  await tap(page, 'Publish');
  await expect(date).toBeInViewport();

  await control(page, 'Sign out').press('Enter');
  const question = page.getByRole('dialog');
  await expect(question.locator(':focus')).toBeVisible();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');
  await expect(control(question, 'Sign out')).toBeFocused();
});

test('two tabs send each draft once, and sign out together', async ({ village, phoneOf }) => {
  const [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
  const threadId = await chatBetween(anna, beat);
  const first = await phoneOf(anna, { ...DESK, at: threadLink(threadId) });
  const second = await newTab(first, threadLink(threadId));
  for (const tab of [first, second]) await control(tab, 'Your message', 'textbox').waitFor();

  await cutConnection(first);
  for (const [text, tab] of Object.entries({ first, second })) {
    await fill(tab, 'Your message', text);
    await tap(tab, 'Send');
    for (const each of [first, second]) await card(each, text).waitFor();
  }
  await second.close();
  await restoreConnection(first);
  const sent = messages().where('threadId', '==', threadId);
  const sentTexts = async () => (await sent.get()).docs.map((doc) => doc.data().text).sort();
  await expect.poll(sentTexts).toEqual(['first', 'second']);
  await expect.poll(() => storedText(first)).not.toContain('"state":"waiting"');

  const third = await newTab(first, '/');
  await tap(third, 'Sign out');
  await answer(third, 'Sign out');
  await expect(control(first, SIGN_IN)).toBeVisible();
  await expect.poll(() => storedText(first)).not.toContain('Beat');
});

for (const stays of [false, true]) {
  test(`a shared computer ${stays ? 'stays signed in by choice' : 'keeps nothing'}`, async ({
    village,
    newPhone,
  }) => {
    const anna = await village.resident('Anna');
    const { id } = await publish(anna, { title: 'Village assembly' });
    const page = await newPhone(DESK);
    await page.addInitScript("localStorage['tilia:sharedComputer'] = true");
    await page.goto(`/post/${id}`);
    await tap(page, SIGN_IN);
    if (stays) await control(page, 'Stay signed in', 'switch').press('Space');
    const code = await askForCode(page, anna.phone);
    const other = await page.context().newPage();
    // Its Firebase arrives late, and must not take the new session for one that was left.
    await other.route(LATER_SCRIPTS, (script) => script.abort(), { times: 2 });
    await other.goto('/');
    await other.getByRole('heading').first().waitFor();
    await enterCode(page, code);
    await expect(shown(page, 'Village assembly')).toBeVisible();
    await expect(page).toHaveURL(`/post/${id}`);
    await expect(control(other, 'Feed', 'tab')).toBeVisible();

    await other.close();
    await page.reload();
    await expect(shown(page, 'Village assembly')).toBeVisible();
    const onDisk = (await storedText(page)) + (await page.evaluate('JSON.stringify(localStorage)'));
    expect(/Anna|assembly|refreshToken/.test(onDisk)).toBe(stays);
    const { sessions } = (await users().doc(anna.id).get()).data();
    expect(Object.values(sessions).some(({ isTemporary }) => isTemporary)).toBe(!stays);

    await page.close();
    const later = await newTab(page, '/');
    await expect(control(later, stays ? 'Sign out' : SIGN_IN)).toBeVisible();
  });
}
