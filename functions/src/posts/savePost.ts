import { dequal } from 'dequal';
import { mergeOrRefuse } from '@/domain/merge';
import { mayManage, mediaUrlsOf, saveResult } from '@/domain/postBase/basePost';
import { POST_LIMITS } from '@/domain/postBase/input';
import { savePostCall, type PostInput } from '@/domain/posts/calls';
import { definitionOf } from '@/domain/posts/definitions';
import { mergedPost, savedInputOf } from '@/domain/posts/edit';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { readForSend } from '../core/sends';
import { transact } from '../core/transaction';
import { withdrawOutdated } from '../notifications/subjects';
import { swapPictures } from '../pictures/pictures';
import { readAuthorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';
import { owningGroupId, requireOpenGroup } from '../postBase/openGroup';
import type { SaveContext } from '../postBase/postArea';
import { indexPost } from '../search/entries';
import { announcePost } from './announcePost';
import { holdIfListed } from './hiddenPosts';
import { areaOf } from './postAreas';
import { reviewNotificationsAfterEdit } from './reviewNotifications';
import { scheduleNextPhase } from './schedule';

export const savePost = residentCall(
  savePostCall,
  async (input, context) => {
    await areaOf(input.type).beforeSave?.(input, context);
    const saved = await transact(async (tx) => {
      const ref = posts().doc(input.id);
      const { before, isRepeat, sendIds } = await readForSend(tx, ref, input.sendId);
      refuseUnless(before || !input.base, 'notFound');
      if (isRepeat) return before;
      refuseUnless(!before || mayManage(context.user, before), 'forbidden');
      const merged = before ? mergedWith(before, input) : input;
      definitionOf(input.type).checkInput?.(merged, before);

      const authorship = await readAuthorship(before ?? input, context);
      const asTyped = { ...context, ...authorship, tx, input: merged, before };
      const saveContext = { ...asTyped, heldWith: await holdIfListed(buildPost(asTyped), asTyped) };
      const post = buildPost(saveContext);
      if (!before) await requireOpenGroup(tx, owningGroupId(post));
      if (dequal(post, { ...before, updatedAt: post.updatedAt })) {
        tx.update(ref, { sendIds });
      } else {
        swapPictures(
          tx,
          { before: before ? mediaUrlsOf(before) : [], after: mediaUrlsOf(post) },
          context,
        );
        tx.set(ref, { ...post, sendIds });
        await afterSave(post, saveContext);
      }
      await areaOf(post.type).saveSiblings?.(post, saveContext);
      return post;
    });
    return saveResult(saved?.status === 'hidden');
  },
  { hourlyLimit: POST_LIMITS.hourly },
);

/** An edit that does not say what it started from is taken to start from the stored post. */
function mergedWith(before: Post, { base, ...edited }: PostInput): PostInput {
  refuseUnless(before.type === edited.type, 'invalidInput');
  return base ? mergeOrRefuse(mergedPost, { base, edited, stored: savedInputOf(before) }) : edited;
}

async function afterSave(post: Post, context: SaveContext): Promise<void> {
  const area = areaOf(post.type);
  const { tx, before } = context;
  const wasScheduled = before?.phase === 'scheduled';
  if ((!before || wasScheduled) && !area.announcesItself?.(post)) announcePost(post, context);
  if (wasScheduled) withdrawOutdated(tx, posts().doc(post.id));
  else if (before) reviewNotificationsAfterEdit(tx, before, post);
  scheduleNextPhase(tx, post);
  indexPost(post, context, area.searchId?.(post));
  await area.afterSave?.(post, context);
}
