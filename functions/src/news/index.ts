import { isAlert, isInForce, type NewsPost } from '@/domain/news/alert';
import { enqueue } from '../core/jobs';
import { alertReach } from '../notifications/reach';
import type { PostArea } from '../postBase/postArea';
import { giveAllClear, raiseAlert, remindOfExpiry, resumeBroadcast } from './alerts';

export const newsArea: PostArea<NewsPost> = {
  endpoints: [giveAllClear],
  jobs: [remindOfExpiry, resumeBroadcast],
  dependents: () => [alertReach()],
  afterSave: raiseAlert,
  afterRestoring({ id, alert }, { tx }) {
    if (alert) enqueue(tx, resumeBroadcast, { postId: id });
  },
  announcesItself: isAlert,
  isUrgent: ({ alert }, now) => !!alert && isInForce(alert, now),
  urgentAmong: (all, now) => all.where('alert.endsAt', '>', now).orderBy('alert.endsAt'),
};
