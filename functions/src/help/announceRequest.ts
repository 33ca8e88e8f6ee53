import { audience } from '@/domain/accounts/audiences';
import { shownAuthorName } from '@/domain/byline';
import { DAY } from '@/domain/durations';
import { ANNOUNCED_REQUESTS_A_DAY } from '@/domain/help/definition';
import { posts } from '../core/collections';
import type { JobKind } from '../core/jobs';
import { countUse } from '../core/rateLimit';
import { announce } from '../notifications/announce';
import { subjectOf } from '../notifications/subjects';
import { aboutNewPost } from '../postBase/notices';

/** Tells a municipality that someone there seeks help, for as long as they do. */
export const announceRequest: JobKind<{ postId: string }> = {
  name: 'announceRequest',
  async step({ postId }, { tx, now }) {
    const post = await tx.get(posts().doc(postId));
    if (post?.status !== 'published') return null;
    const daily = {
      key: `helpRequests/${post.authorUserId}`,
      limit: ANNOUNCED_REQUESTS_A_DAY,
      period: DAY,
    };
    if (!(await countUse(tx, [daily], now))) return null;

    // `onceAs` costs a read for each resident, and only a group's members are told in another way.
    const { onceAs, ...about } = aboutNewPost(post);
    const officialIn = post.authorGroup?.officialFor;
    announce(
      tx,
      {
        ...about,
        ...(post.authorGroupId && { onceAs }),
        kind: 'helpRequest',
        params: { author: shownAuthorName(post) ?? '' },
        category: 'help',
        subject: subjectOf(posts().doc(postId), { status: 'published' }),
        quietAtNight: true,
      },
      {
        audiences: [audience.home(post.municipalityId)],
        exceptIds: [post.authorUserId ?? ''],
        // The others hear of it as an official post.
        ...(officialIn && { official: { municipalityId: officialIn, hears: false } }),
      },
    );
    return null;
  },
};
