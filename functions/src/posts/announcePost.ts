import { audience, isForGroups, isMemberAudience } from '@/domain/accounts/audiences';
import { shownAuthorName } from '@/domain/byline';
import { isShown } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';
import { aboutNewPost } from '../postBase/notices';
import { areaOf } from './postAreas';

/** Tells its groups or its team, its group's followers and the residents who want it, each once. */
export function announcePost(
  post: Post,
  { tx }: { tx: Transaction },
  toldOtherwiseIds: string[] = [],
): void {
  if (!isShown(post) || areaOf(post.type).isCalledOff?.(post)) return;
  areaOf(post.type).afterPublishing?.(post, tx);
  const { onceAs, ...subject } = aboutNewPost(post);
  const exceptIds = toldOtherwiseIds.concat(post.authorUserId ?? []);
  const author = shownAuthorName(post) ?? '';

  const officialIn = isForGroups(post.visibility) ? null : post.authorGroup?.officialFor;
  const notice = { ...subject, ...(officialIn && { quietAtNight: true }) };
  if (officialIn) {
    // Without `onceAs`, which would cost a second read for each resident.
    announce(
      tx,
      { ...notice, kind: 'officialPost', params: { author }, category: 'official' },
      {
        audiences: [audience.home(officialIn)],
        exceptIds,
        official: { municipalityId: officialIn, hears: true },
      },
    );
  }

  const about = { ...notice, onceAs };
  const others = {
    exceptIds,
    ...(officialIn && { official: { municipalityId: officialIn, hears: false } }),
  };
  const followers =
    post.authorGroupId && !isForGroups(post.visibility)
      ? [audience.followers(post.authorGroupId)]
      : [];
  announce(
    tx,
    { ...about, kind: 'groupPost', params: { author }, category: 'groups' },
    { audiences: [...post.audiences.filter(isMemberAudience), ...followers], ...others },
  );

  if (!post.inFeed || isForGroups(post.visibility)) return;
  const municipality = post.municipalityName;
  announce(
    tx,
    { ...about, kind: 'localPost', params: { municipality }, category: 'localPosts' },
    { audiences: [audience.home(post.municipalityId)], who: 'wantsLocalPosts', ...others },
  );
}
