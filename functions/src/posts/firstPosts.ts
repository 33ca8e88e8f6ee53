import { followedAudiences } from '@/domain/accounts/audiences';
import { chunksOf, MAX_ALTERNATIVES } from '@/domain/chunks';
import { CARDS_AT_START } from '@/domain/postBase/basePost';
import { firstPostsCall } from '@/domain/posts/calls';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { readRegion } from '../regions/lookUp';

export const firstPosts = residentCall(
  firstPostsCall,
  async (_, { user }) => {
    const audiences = followedAudiences({ user, region: await readRegion(user.regionId) });
    const feed = posts().where('inFeed', '==', true).orderBy('createdAt', 'desc');
    const answers = await Promise.all(
      chunksOf(audiences, MAX_ALTERNATIVES).map((some) =>
        feed.where('audiences', 'array-contains-any', some).limit(CARDS_AT_START).get(),
      ),
    );
    const byId = new Map(answers.flatMap(({ docs }) => docs).map((doc) => [doc.id, doc.data()]));
    return [...byId.values()]
      .sort((one, other) => other.createdAt - one.createdAt)
      .slice(0, CARDS_AT_START);
  },
  { whileSuspended: true },
);
