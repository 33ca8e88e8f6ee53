import type { PostView } from '@/components/postBase/postView';
import type { DiscussionPost } from '@/domain/discussions/definition';
import { i18n } from '@/lib/i18n';

export const discussionView: PostView<DiscussionPost> = {
  look: { icon: 'chatbubbles-outline', tone: 'teal' },
  name: () => i18n.t('discussions.type.name'),
  exampleTitle: () => i18n.t('discussions.type.exampleTitle'),
};
