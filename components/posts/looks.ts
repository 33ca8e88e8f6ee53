import type { Option } from '@/components/ui/choice';
import type { Look } from '@/constants/ui';
import { typesIn, type PostType, type Section } from '@/domain/posts/post';
import { i18n } from '@/lib/i18n';

export const POST_LOOKS: Record<PostType, Look> = {
  news: { icon: 'megaphone-outline', tone: 'info' },
  event: { icon: 'calendar-outline', tone: 'warm' },
  discussion: { icon: 'chatbubbles-outline', tone: 'teal' },
  poll: { icon: 'stats-chart-outline', tone: 'primary' },
  helpSeek: { icon: 'help-buoy-outline', tone: 'pink' },
  helpOffer: { icon: 'heart-outline', tone: 'success' },
  marketOffer: { icon: 'pricetag-outline', tone: 'primary' },
  marketSeek: { icon: 'search-outline', tone: 'info' },
};

export function typeOptions(section: Section): Option<PostType>[] {
  return typesIn(section).map((type) => ({
    value: type,
    label: i18n.t(`posts.types.${type}`),
    icon: POST_LOOKS[type].icon,
  }));
}
