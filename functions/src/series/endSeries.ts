import { cancelledEvent, takesAnswers } from '@/domain/events/event';
import { isSeriesDate } from '@/domain/events/seriesDates';
import { mayManage } from '@/domain/postBase/basePost';
import { refuseUnless } from '@/domain/refusal';
import { endSeriesCall } from '@/domain/series/calls';
import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { changeEvent } from '../events/changeEvent';
import { readDatesToChange } from '../events/readDates';
import { readManagedPost } from '../postBase/access';
import { removePost } from '../posts/deletePost';

export const endSeries = residentCall(
  endSeriesCall,
  ({ postId, ending }, { user, now }) =>
    transact(async (tx) => {
      const post = await readManagedPost(tx, postId, user);
      refuseUnless(isSeriesDate(post), 'invalidInput');
      const dates = await readDatesToChange(tx, post.series.id);
      const later = dates.filter(({ series }) => series.position >= post.series.position);
      // A date that has gone to a team is not for other editors to end.
      for (const date of later.filter((one) => mayManage(user, one))) {
        if (ending === 'delete') {
          removePost(tx, date, now);
        } else if (takesAnswers(date.event, now)) {
          changeEvent(date, cancelledEvent(date.event), { tx, actorId: user.id, now });
        }
      }
    }),
  { whileSuspended: true },
);
