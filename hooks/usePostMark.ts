import type { PostMark } from '@/domain/posts/calls';
import { markPost } from '@/lib/api/posts';

import { usePredicted } from './usePredicted';

/** An item's state, or whether help is settled, changing at the tap. */
export function usePostMark<Mark extends PostMark>(
  postId: string,
  actual: Mark,
): [Mark, (mark: Mark) => void] {
  const [shown, predict] = usePredicted(`mark/${postId}`, actual, Object.is);
  return [shown, (mark) => void predict(mark, () => markPost(postId, mark))];
}
