import { audiencesWhenShown, sharesAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { Attendance } from '@/domain/events/attendance';
import { withoutPeople } from '@/domain/events/event';
import { isEvent } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';
import { posts, users } from '../core/collections';
import type { StepContext } from '../core/jobs';
import { pagedJob } from '../core/paging';
import { attendance, attendanceRef } from './attendance';
import { changeEvent } from './changeEvent';
import { forgetInHiddenEvent } from './hiddenEvents';

type Answers = Pick<Attendance, 'userId'> | Pick<Attendance, 'postId'>;

/**
 * Goes through the answers of one person, or to one event, and withdraws each whose person is gone
 * or is no longer among those the event is for. Their places and shifts go to whoever waits.
 */
export const releasePlaces = pagedJob({
  name: 'releasePlaces',
  over: (whose: Answers) =>
    'userId' in whose
      ? attendance().where('userId', '==', whose.userId)
      : attendance().where('postId', '==', whose.postId),
  async visit(docs, _, context) {
    const answers = docs.map((doc) => doc.data());
    const postIds = [...new Set(answers.map(({ postId }) => postId))];
    await Promise.all(
      postIds.map((postId) => {
        const userIds = answers.filter((one) => one.postId === postId).map((one) => one.userId);
        return releaseIn(postId, userIds, context);
      }),
    );
  },
});

async function releaseIn(postId: string, userIds: string[], context: StepContext): Promise<void> {
  const { tx, now } = context;
  const [post, people] = await Promise.all([
    tx.get(posts().doc(postId)),
    tx.getAll(userIds.map((id) => users().doc(id))),
  ]);
  const lostIds = userIds.filter((_, index) => !isInvited(people[index], post));
  lostIds.forEach((id) => tx.delete(attendanceRef(postId, id)));
  if (isEvent(post) && lostIds.length > 0) {
    changeEvent(post, withoutPeople(post.event, lostIds, now), { tx, actorId: null, now });
    forgetInHiddenEvent(tx, post, lostIds);
  }
}

function isInvited(user: User | undefined, post: Post | undefined): boolean {
  if (!user?.phoneVerified || !post) return false;
  return sharesAudience(user.audiences, audiencesWhenShown(post));
}
