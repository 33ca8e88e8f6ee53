import { newMessage } from '@/domain/chat/message';
import { openChat } from '@/functions/src/chat/openChat';
import { saveComment } from '@/functions/src/comments/saveComment';
import { blocks, messages, profiles } from '@/functions/src/core/collections';
import { setOfficial } from '@/functions/src/groups/setOfficial';
import { objectToDecision } from '@/functions/src/moderation/objectToDecision';

import { foundGroup } from '../support/groups';
import {
  dismiss,
  hide,
  moderatorOf,
  report,
  reportAll,
  targetOf,
  threeNeighbours,
} from '../support/moderation';
import { publish } from '../support/village';
import { card, control, expect, fill, shown, tap, test } from './support/test';

async function sendReport(page, menu) {
  await tap(page, menu);
  await tap(page, 'Report');
  await tap(page, 'Insult or threat', 'radio');
  await fill(page, 'More details', 'It is about my son');
  await tap(page, 'Send report');
  await expect(shown(page, 'Thank you. The moderators have your report.')).toBeVisible();
  await expect(control(page, 'Send report')).toBeHidden();
}

async function openCase(page, name) {
  await tap(page, 'Village', 'tab');
  await tap(page, 'Moderation queue, 1 new');
  await tap(page, name, 'link');
}

async function decide(page, verdict, reason) {
  await tap(page, verdict);
  await fill(page, 'Reason', reason);
  await tap(page.getByRole('dialog'), verdict);
}

test('three reports hide a post, a moderator decides, and the author reads why and objects', async ({
  village,
  phoneOf,
}) => {
  const [rita, ...others] = await threeNeighbours(village);
  const anna = await village.resident('Anna');
  const post = await publish(anna, { title: 'Lazy brats', body: 'As first written' });
  await reportAll(others, targetOf('post', post));
  const people = [rita, anna, await moderatorOf(village, 'Marco')];
  const [reporter, author, moderator] = await Promise.all(people.map((one) => phoneOf(one)));

  await tap(reporter, post.title, 'link');
  await sendReport(reporter, 'Post options');
  await tap(reporter, 'Back');
  await expect(shown(reporter, 'Nothing here yet — be the first to post')).toBeVisible();

  await publish(anna, { ...post, body: 'Tidied up afterwards' });
  await openCase(moderator, /Lazy brats/);
  await expect(shown(moderator, '3 reports')).toBeVisible();
  await expect(shown(moderator, /the post is visible again at once/)).toBeVisible();
  await expect(shown(moderator, 'As first written')).toBeVisible();
  await expect(shown(moderator, 'Tidied up afterwards')).toBeVisible();
  await expect(shown(moderator, /It is about my son/)).toBeVisible();
  await decide(moderator, 'Hide', 'It insults children');
  await expect(shown(moderator, 'Nothing to review')).toBeVisible();

  await tap(author, /^Notifications/);
  await tap(author, /^A moderator has hidden your post/, 'link');
  await expect(shown(author, 'Your post is hidden')).toBeVisible();
  await expect(shown(author, 'It insults children')).toBeVisible();
  await tap(author, 'Object');
  await fill(author, 'Your objection', 'I meant my cats');
  await tap(author, 'Send objection');
  await expect(control(author, 'Object')).toBeHidden();
  await tap(author, 'Open the post');
  await expect(control(author, 'Why?')).toBeVisible();

  await tap(moderator, /Lazy brats/, 'link');
  await expect(shown(moderator, 'I meant my cats')).toBeVisible();
  await tap(moderator, 'Restore');
  await expect(control(author, 'Write a comment', 'textbox')).toBeVisible();
  await expect(card(reporter, post.title)).toBeVisible();
});

test('a reported comment goes once a moderator hides it', async ({ village, phoneOf }) => {
  const [rita, marco] = [await village.resident('Rita'), await moderatorOf(village, 'Marco')];
  const post = await publish(rita);
  const comment = { id: post.id, postId: post.id, body: 'Nonsense' };
  await (await village.resident('Anna')).call(saveComment, comment);
  const page = await phoneOf(rita);
  await tap(page, post.title, 'link');
  await sendReport(page, 'Comment options');
  await expect(shown(page, comment.body)).toBeVisible();
  await hide(marco, targetOf('comment', comment));
  await expect(shown(page, comment.body)).toBeHidden();
});

test('a reported person is suspended, and the app tells them so and why', async ({
  village,
  phoneOf,
}) => {
  const [anna, marco] = [await village.resident('Anna'), await moderatorOf(village, 'Marco')];
  await publish(anna);
  const [suspended, moderator] = await Promise.all([phoneOf(anna), phoneOf(marco)]);
  await tap(moderator, anna.name, 'link');
  await sendReport(moderator, 'Profile options');
  await tap(moderator, 'Back');
  await openCase(moderator, anna.name);
  await decide(moderator, 'Suspend', 'Threats in the chat');

  await expect(shown(suspended, 'Your account is suspended')).toBeVisible();
  await tap(suspended, 'Why?');
  await expect(shown(suspended, 'Threats in the chat')).toBeVisible();
  await dismiss(marco, targetOf('user', anna));
  await expect(shown(suspended, /There is nothing you need to do/)).toBeVisible();
});

test('a suspended person can only take things off their profile', async ({ village, phoneOf }) => {
  const [anna, marco] = [await village.resident('Anna'), await moderatorOf(village, 'Marco')];
  await profiles().doc(anna.id).update({ bio: 'Rude words' });
  await report(marco, targetOf('user', anna));
  await hide(marco, targetOf('user', anna));
  const page = await phoneOf(anna, { at: '/settings' });

  await expect(shown(page, 'Rude words')).toBeVisible();
  await expect(shown(page, 'Your account is suspended')).toBeVisible();
  await expect(control(page, 'Choose a photo')).toBeHidden();
  await expect(control(page, 'About me')).toBeHidden();
  await tap(page, 'Remove “About me”');
  await tap(page.getByRole('dialog'), 'Remove “About me”');
  await expect(shown(page, 'Rude words')).toBeHidden();
});

test('a moderator upholds a suspension without typing its reason again', async ({
  village,
  phoneOf,
}) => {
  const [anna, marco] = [await village.resident('Anna'), await moderatorOf(village, 'Marco')];
  const target = targetOf('user', anna);
  await report(marco, target);
  await hide(marco, target, 'Threats in the chat');
  await anna.call(objectToDecision, { ...target, objection: 'It was a joke' });
  const page = await phoneOf(marco);

  await openCase(page, anna.name);
  await expect(shown(page, 'It was a joke')).toBeVisible();
  await tap(page, 'Keep suspended');
  await expect(control(page, 'Reason', 'textbox')).toHaveValue('Threats in the chat');
  await tap(page.getByRole('dialog'), 'Keep suspended');
  await tap(page, 'Action taken', 'tab');
  await expect(shown(page, 'Suspended')).toBeVisible();
});

test('a reporter picks chat messages, and a moderator hides one', async ({ village, phoneOf }) => {
  const [anna, rita] = await Promise.all(['Anna', 'Rita'].map((name) => village.resident(name)));
  const marco = await moderatorOf(village, 'Marco');
  const { threadId } = await anna.call(openChat, { userId: rita.id });
  // The newest page holds only messages that she has taken back.
  for (const text of ['Something private', 'Watch out', ...Array(5).fill('')]) {
    const ref = messages().doc();
    const message = newMessage({ id: ref.id, threadId, text, imageUrl: null }, anna, new Date());
    await ref.set(text ? message : { ...message, recorded: true, deleted: true });
  }
  const [reporter, moderator] = await Promise.all([
    phoneOf(rita, { at: `/chat/${threadId}` }),
    phoneOf(marco),
  ]);
  await tap(reporter, 'Chat options');
  await tap(reporter, 'Report');
  await tap(reporter, 'Insult or threat', 'radio');
  await tap(reporter, 'Watch out', 'checkbox');
  await expect(control(reporter, 'Photo', 'checkbox')).toBeHidden();
  await tap(reporter, 'Send report');

  await openCase(moderator, /Watch out/);
  await tap(moderator, 'Hide this message');
  await fill(moderator, 'Reason', 'A threat');
  await tap(moderator, 'Hide');
  await expect(shown(reporter, 'Hidden by a moderator')).toBeVisible();
  await expect(shown(reporter, 'Watch out')).toBeHidden();
  await expect(shown(moderator, 'Something private')).toBeHidden();
});

test('a clerk comments with the seal, on a page that came back and folds a blocked person', async ({
  village,
  phoneOf,
}) => {
  const [anna, clerk] = await Promise.all(['Anna', 'Sandra'].map((name) => village.resident(name)));
  const marco = await moderatorOf(village, 'Marco');
  const council = await foundGroup(clerk, { kind: 'institution' });
  await setOfficial(council.id, village.balsthal.id);
  const post = await publish(anna);
  await anna.call(saveComment, { id: post.id, postId: post.id, body: 'Nonsense' });
  await blocks.of(clerk.id).doc(anna.id).set({ id: anna.id, createdAt: 1 });
  const page = await phoneOf(clerk);
  await tap(page, post.title, 'link');
  await hide(marco, targetOf('post', post));
  await expect(shown(page, /no longer available/)).toBeVisible();
  await dismiss(marco, targetOf('post', post));

  await fill(page, 'Write a comment', 'We will mend it');
  await tap(page, council.name, 'radio');
  await tap(page, 'Send');
  await expect(shown(page, 'Official')).toBeVisible();
  await expect(shown(page, 'Nonsense')).toBeHidden();
  await tap(page, /^Comment from someone you blocked/);
  await expect(shown(page, 'Nonsense')).toBeVisible();
});
