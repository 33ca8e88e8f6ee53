import { isGuest } from '@/domain/accounts/user';
import { isItem } from '@/domain/market/market';
import { matchesWatch, WATCH_LIMITS, watchKey, watchMarketCall } from '@/domain/market/watch';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts, users } from '../core/collections';
import { pagedJob } from '../core/paging';
import { transact } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutNewPost } from '../postBase/notices';

export const watchMarket = residentCall(
  watchMarketCall,
  ({ query = null, category = null, watching }, { user }) =>
    transact(async (tx) => {
      refuseUnless(query || category, 'invalidInput', 'query');
      refuseUnless(!watching || !isGuest(user), 'residentsOnly');
      const ref = users().doc(user.id);
      const watch = { query, category };
      const stored = (await tx.get(ref))?.watches ?? [];
      const others = stored.filter((one) => watchKey(one) !== watchKey(watch));
      const watches = watching ? [...others, watch] : others;
      refuseUnless(watches.length <= WATCH_LIMITS.count, 'tooManyWatches');
      tx.update(ref, { watches, watchesMarket: watches.length > 0 });
    }),
  { whileSuspended: true },
);

export const notifyWatchers = pagedJob({
  name: 'tellWatchers',
  over: ({ audiences }: { postId: string; audiences: string[] }) =>
    users().where('audiences', 'array-contains-any', audiences).where('watchesMarket', '==', true),
  async visit(docs, { postId }, { tx }) {
    const post = docs.length > 0 && (await tx.get(posts().doc(postId)));
    if (!post || !isItem(post)) return;
    const userIds = docs
      .filter((doc) => doc.data().watches?.some((watch) => matchesWatch(post, watch)))
      .map(({ id }) => id)
      .filter((id) => id !== post.authorUserId);
    announce(
      tx,
      {
        ...aboutNewPost(post),
        kind: 'watchedOffer',
        params: {},
        category: 'market',
        quietAtNight: true,
      },
      { userIds },
    );
  },
});
