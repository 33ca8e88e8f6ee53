import type { CardView } from '@/components/postBase/postView';
import type { NewsPost } from '@/domain/news/alert';
import { i18n } from '@/lib/i18n';
import { AlertStatus } from './AlertStatus';
import { PinnedAlerts } from './PinnedAlerts';

export const newsCard: CardView<NewsPost> = {
  look: { icon: 'megaphone-outline', tone: 'info' },
  name: () => i18n.t('news.type.name'),
  Status: ({ post }) => (post.alert ? <AlertStatus alert={post.alert} /> : null),
  Pinned: PinnedAlerts,
};
