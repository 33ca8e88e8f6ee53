import { isAlert, type NewsPost } from '@/domain/news/alert';
import type { PostArea } from '../postBase/postArea';
import { giveAllClear, raiseAlert } from './alerts';

export const newsArea: PostArea<NewsPost> = {
  endpoints: [giveAllClear],
  afterSave: raiseAlert,
  announcesItself: isAlert,
};
