/** A list that starts from its cache must end up as if it had read its whole first page. */
import { Timestamp } from 'firebase-admin/firestore';
import { chatBetween, say } from '@/dev/demo/messages';
import { HOUR } from '@/domain/durations';
import { reactToMessage, retractMessage } from '@/functions/src/chat/changeMessage';
import { messages, posts, regions, users } from '@/functions/src/core/collections';
import { deleteAccount } from '@/functions/src/privacy/deleteAccount';
import { messagesSource } from '@/lib/api/chat';
import { sectionSource } from '@/lib/api/posts';
import { copyDocument, copyPost } from '../support/copies';
import { rowsOf, takePhoneOf } from '../support/lists';
import { read, server } from '../support/server';
import { publish } from '../support/village';

let village, anna, beat;

beforeEach(async () => {
  village = await server.foundVillage();
  [anna, beat] = await Promise.all([village.resident('Anna'), village.resident('Beat')]);
  takePhoneOf(anna);
});

const firstPageOf = async (source) => (await rowsOf(source)).slice(0, source.pageSize);

/** The first so many answers to a listener that starts from the cached rows. */
function answersTo(source, cached, count = 1) {
  const pages = [];
  return new Promise((resolve, onFailure) => {
    const onPage = (page) => pages.push(page) === count && (stop(), resolve(pages));
    const stop = source.listen(undefined, { onPage, onFailure, onDisconnect() {} }, cached);
  });
}

describe('the feed', () => {
  let source, cached, ref;

  beforeEach(async () => {
    ref = posts().doc((await publish(beat)).id);
    await copyPost(ref, 24);
    const account = {
      user: await read(users().doc(anna.id)),
      region: await read(regions().doc(village.regionId)),
    };
    source = sectionSource(account, 'feed', 'all');
    cached = await firstPageOf(source);
  });

  test('reads its top, and its whole page once a post further down has gone', async () => {
    await posts().doc(cached[19].id).update({ audiences: [] });
    expect(await answersTo(source, cached, 2)).toEqual([
      cached.slice(0, 6),
      await firstPageOf(source),
    ]);
  });

  test('reads its whole page if the new posts do not reach the cached ones', async () => {
    await copyPost(ref, 6, (_, index) => ({
      id: `${ref.id}-new${index}`,
      createdAt: server.time + index + 1,
    }));
    expect(await answersTo(source, cached)).toEqual([await firstPageOf(source)]);
  });
});

describe('a chat', () => {
  let source, cached, threadId;

  beforeEach(async () => {
    threadId = await chatBetween(beat, anna);
    const id = await say(server.services, beat, { threadId, text: 'Hello' });
    await copyDocument(messages().doc(id), 35, (_, index) => {
      const createdAt = Timestamp.fromMillis(Date.now() - (index + 1) * HOUR);
      return { createdAt, changedAt: createdAt };
    });
    source = messagesSource(threadId);
    cached = await firstPageOf(source);
  });

  test('reads what is new or has changed, and no other message', async () => {
    await beat.call(retractMessage, { messageId: cached[20].id });
    await anna.call(reactToMessage, { messageId: cached[10].id, emoji: '👍' });
    await say(server.services, beat, { threadId, text: 'Are you there?' });
    const marked = (rows) =>
      rows.map((row) => (row.id === cached[5].id ? { ...row, text: 'From the cache' } : row));
    expect(await answersTo(source, marked(cached))).toEqual([marked(await firstPageOf(source))]);
  });

  test('reads its whole page if more has changed than a page holds', async () => {
    await beat.call(deleteAccount, {});
    await server.runJobs();
    const [page] = await answersTo(source, cached);
    expect(page.map(({ authorName }) => authorName)).toEqual(Array(30).fill(null));
  });

  test('reads its whole page if the cache does not say when its messages changed', async () => {
    const undated = cached.map(({ changedAt, ...message }) => ({ ...message, text: 'Outdated' }));
    expect(await answersTo(source, undated)).toEqual([cached]);
  });
});
