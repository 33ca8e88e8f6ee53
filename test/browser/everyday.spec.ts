import { chatBetween, say } from '@/dev/demo/messages';
import { devServices } from '@/dev/functions/services';
import { threadLink } from '@/domain/chat/thread';
import { DAY } from '@/domain/durations';
import { answer, publishEvent } from '../support/events';
import { foundGroup } from '../support/groups';
import { card, control, expect, fill, shown, tap, test } from './support/test';

test('a message is quoted, reacted to, corrected and deleted', async ({ village, phoneOf }) => {
  const [resident, beat] = [await village.resident('Anna'), await village.resident('Beat')];
  const threadId = await chatBetween(beat, resident);
  await say(devServices, beat, { threadId, text: 'When do we meet?' });
  const anna = await phoneOf(resident, { at: threadLink(threadId) });

  await shown(anna, 'When do we meet?').click();
  await tap(anna, '👍', 'radio');
  await expect(shown(anna, '👍 1')).toBeVisible();
  await shown(anna, 'When do we meet?').click();
  await tap(anna, 'Reply');
  await fill(anna, 'Your message', 'At seven');
  await tap(anna, 'Send');
  await expect(card(anna, 'At seven')).toContainText(/When do we meet\?.*Sent/);

  await shown(anna, 'At seven').click();
  await tap(anna, 'Edit');
  await fill(anna, 'Message', 'At eight');
  await tap(anna, 'Save');
  await expect(card(anna, 'At eight')).toContainText('edited');
  await shown(card(anna, 'At eight'), 'At eight').click();
  await tap(anna, 'Delete for everyone');
  await expect(shown(anna, 'Delete this message?')).toBeVisible();
  await tap(anna, 'Delete for everyone');
  await expect(shown(anna, 'This message was deleted')).toBeVisible();
});

test('the start card ticks itself off, and stays away once dismissed', async ({
  village,
  phoneOf,
}) => {
  const resident = await village.resident('Anna');
  const anna = await phoneOf(resident);
  await tap(anna, 'Not now');
  await expect(control(anna, 'Find groups', 'checkbox')).not.toBeChecked();
  await foundGroup(resident);
  await expect(control(anna, 'Find groups', 'checkbox')).toBeChecked();

  await tap(anna, 'Hide the first steps');
  await expect(shown(anna, 'Your first steps')).toBeHidden();
  await anna.reload();
  await expect(shown(anna, 'Nothing here yet — be the first to post')).toBeVisible();
  await expect(shown(anna, 'Your first steps')).toBeHidden();
});

test('five events fit on a screen, and Month offers no week', async ({ village, phoneOf }) => {
  const [resident, host] = [await village.resident('Anna'), await village.resident('Hans')];
  for (const day of [1, 2, 3, 4, 5]) {
    const post = await publishEvent(
      host,
      { startsAt: Date.now() + day * DAY },
      { title: `Card evening ${day}` },
    );
    if (day === 2) await answer(resident, post);
  }
  const anna = await phoneOf(resident);
  await tap(anna, 'Events', 'tab');
  await expect(card(anna, 'Card evening 2')).toContainText('You are going');
  const last = await card(anna, 'Card evening 5').boundingBox();
  expect(last.y + last.height).toBeLessThan((await control(anna, 'Feed', 'tab').boundingBox()).y);

  await tap(anna, 'Month', 'tab');
  await expect(control(anna, 'This week', 'radio')).toBeHidden();
});
