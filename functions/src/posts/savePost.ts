import { dequal } from 'dequal';
import { POST_LIMITS, savePostCall } from '@/domain/posts/calls';
import { mayManage } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { readForSend } from '../core/sends';
import { transact } from '../core/transaction';
import { limitNewSeries } from '../events/saveSeries';
import { swapPictures } from '../pictures/pictures';
import { readAuthorship } from '../postBase/authorship';
import { buildPost } from '../postBase/buildPost';
import { applyConsequences } from './consequences';

export const savePost = residentCall(
  savePostCall,
  async (input, context) => {
    await limitNewSeries(input, context);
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
      await applyConsequences(post, saveContext);
    });
  },
  { hourlyLimit: POST_LIMITS.hourly },
);
