import { cancelledEvent, takesAnswers } from '@/domain/events/event';
import { refuseUnless } from '@/domain/refusal';
import { endSeriesCall } from '@/domain/series/calls';
import { isSeriesDate } from '@/domain/series/dates';

import { residentCall } from '../core/callable';
import { transact } from '../core/transaction';
import { changeEvent } from '../events/changeEvent';
import { readManagedPost } from '../posts/access';
import { removePost } from '../posts/deletePost';
import { readLaterDates } from './readDates';

export const endSeries = residentCall(
  endSeriesCall,
  ({ postId, ending }, { user, now }) =>
    transact(async (tx) => {
      const post = await readManagedPost(tx, postId, user);
      refuseUnless(isSeriesDate(post), 'invalidInput');
      for (const date of [post, ...(await readLaterDates(tx, post))]) {
        if (ending === 'delete') {
          removePost(tx, date, now);
        } else if (takesAnswers(date.event, now)) {
          changeEvent(date, cancelledEvent(date.event), { tx, actorId: user.id, now });
        }
      }
    }),
  { whileSuspended: true },
);
