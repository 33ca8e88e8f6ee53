import { isAlert, type NewsPost } from '@/domain/news/alert';
import { alertReach } from '../notifications/reach';
import type { PostArea } from '../postBase/postArea';
import { giveAllClear, raiseAlert, remindOfExpiry } from './alerts';

export const newsArea: PostArea<NewsPost> = {
  endpoints: [giveAllClear],
  jobs: [remindOfExpiry],
  dependents: () => [alertReach()],
  afterSave: raiseAlert,
  announcesItself: isAlert,
};
