import { dequal } from 'dequal';
import { mayManage } from '@/domain/postBase/basePost';
import { POST_LIMITS } from '@/domain/postBase/input';
import { savePostCall } from '@/domain/posts/calls';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { readForSend } from '../core/sends';
import { transact } from '../core/transaction';
import { swapPictures } from '../pictures/pictures';
import { readAuthorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';
import type { SaveContext } from '../postBase/postArea';
import { indexPost } from '../search/entries';
import { announcePost } from './announcePost';
import { areaOf } from './postAreas';

export const savePost = residentCall(
  savePostCall,
  async (input, context) => {
    await areaOf(input.type).beforeSave?.(input, context);
    await transact(async (tx) => {
      const ref = posts().doc(input.id);
      const { before, isRepeat, sendIds } = await readForSend(tx, ref, input.sendId);
      if (isRepeat) return;
      refuseUnless(!before || mayManage(context.user, before), 'forbidden');
      refuseUnless(!before || before.type === input.type, 'invalidInput');

      const authorship = await readAuthorship(before ?? input, context);
      const saveContext = { ...context, ...authorship, tx, input, before };
      const post = buildPost(saveContext);
      if (dequal(post, { ...before, updatedAt: post.updatedAt }))
        return tx.update(ref, { sendIds });
      swapPictures(tx, { before: before?.imageUrls ?? [], after: post.imageUrls }, context);
      tx.set(ref, { ...post, sendIds });
      await afterSave(post, saveContext);
    });
  },
  { hourlyLimit: POST_LIMITS.hourly },
);

async function afterSave(post: Post, context: SaveContext): Promise<void> {
  const area = areaOf(post.type);
  if (!context.before && !area.announcesItself?.(post)) announcePost(post, context);
  indexPost(post, context, area.searchId?.(post));
  await area.afterSave?.(post, context);
}
