import type { CardView } from '@/components/postBase/postView';
import type { DiscussionPost } from '@/domain/discussions/definition';
import { i18n } from '@/lib/i18n';

export const discussionCard: CardView<DiscussionPost> = {
  look: { icon: 'chatbubbles-outline', tone: 'teal' },
  name: () => i18n.t('discussions.type.name'),
};
