import { dequal } from 'dequal';

import { POST_LIMITS, savePostCall } from '@/domain/posts/calls';
import { mayManage } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';

import { residentCall } from '../core/callable';
import { posts } from '../core/collections';
import { readForSend } from '../core/sends';
import { transact } from '../core/transaction';
import { swapPictures } from '../pictures/pictures';
import { limitNewSeries } from '../series/limitNewSeries';
import { readAuthorship } from './authorship';
import { buildPost } from './buildPost';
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
      const saving = { ...context, ...authorship, tx, input, before };
      const post = buildPost(saving);
      if (dequal(post, { ...before, updatedAt: post.updatedAt }))
        return tx.update(ref, { sendIds });
      swapPictures(tx, { before: before?.imageUrls ?? [], after: post.imageUrls }, context);
      tx.set(ref, { ...post, sendIds });
      await applyConsequences(post, saving);
    });
  },
  { hourlyLimit: POST_LIMITS.hourly },
);
