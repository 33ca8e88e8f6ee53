import type { PostView } from '@/components/postBase/postView';
import type { DiscussionPost } from '@/domain/discussions/definition';
import { i18n } from '@/lib/i18n';
import { discussionCard } from './card';

export const discussionView: PostView<DiscussionPost> = {
  ...discussionCard,
  exampleTitle: () => i18n.t('discussions.type.exampleTitle'),
};
