import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { markPost } from '@/lib/api/posts';

/** A state that `markPost` sets, such as "sold". It changes at the tap. */
export function usePostMark<State extends string>(
  postId: string,
  actual: State,
): [State, (mark: State) => void] {
  const [shown, updateOptimistically] = useOptimisticValue(`mark/${postId}`, actual, Object.is);
  return [shown, (mark) => void updateOptimistically(mark, () => markPost(postId, mark))];
}
