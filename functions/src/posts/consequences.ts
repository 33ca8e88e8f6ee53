import type { Post } from '@/domain/posts/post';

import { followEventEdit } from '../events/followEdit';
import { raiseAlert } from '../official/alerts';
import { scheduleClosing } from '../polls/closing';
import { indexPost } from '../search/entries';
import { followSeriesSave } from '../series/followSave';
import { announcePost } from './announcePost';
import type { Saving } from './saving';

/** What else follows from a save. It all commits with the post. */
export async function applyConsequences(post: Post, saving: Saving): Promise<void> {
  announcePost(post, saving);
  raiseAlert(post, saving);
  indexPost(post, saving);
  scheduleClosing(post, saving);
  followEventEdit(post, saving);
  await followSeriesSave(post, saving);
}
