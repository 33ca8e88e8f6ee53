import type { Post } from '@/domain/posts/post';
import { followEventEdit } from '../events/followEdit';
import { followSeriesSave } from '../events/saveSeries';
import { raiseAlert } from '../news/alerts';
import { scheduleClosing } from '../polls/closing';
import type { SaveContext } from '../postBase/lifecycle';
import { indexPost } from '../search/entries';
import { announcePost } from './announcePost';

/** What else follows from a save. It all commits with the post. */
export async function applyConsequences(post: Post, context: SaveContext): Promise<void> {
  announcePost(post, context);
  raiseAlert(post, context);
  indexPost(post, context);
  scheduleClosing(post, context);
  followEventEdit(post, context);
  await followSeriesSave(post, context);
}
