import type { DocumentData } from 'firebase-admin/firestore';
import { everyoneIn, stateOf } from '@/domain/participants';
import type { Post } from '@/domain/posts/post';

const OTHER_PEOPLE = ['thankerIds', 'acceptedIds', 'waitingIds', 'helperIds'];

/** A post without the lists of those who answered it, wherever in it they stand. */
export function shownOfPost(post: DocumentData): unknown {
  return JSON.parse(
    JSON.stringify(post, (key, value: unknown) => (OTHER_PEOPLE.includes(key) ? undefined : value)),
  );
}

export function shiftsIn(post: DocumentData, userId: string): unknown {
  const { id: postId, event } = post as Post;
  const own = event?.shifts.filter((shift) => everyoneIn(shift).includes(userId));
  return {
    postId,
    shifts: own?.map((shift) => ({ label: shift.label, state: stateOf(shift, userId) })),
  };
}
