import type { PostMark } from '@/domain/posts/calls';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { markPost } from '@/lib/api/posts';

/** An item's state, or whether help is settled, changing at the tap. */
export function usePostMark<State extends string>(
  postId: string,
  actual: State,
): [State, (mark: State & PostMark) => void] {
  const [shown, updateOptimistically] = useOptimisticValue(`mark/${postId}`, actual, Object.is);
  return [shown, (mark) => void updateOptimistically(mark, () => markPost(postId, mark))];
}
