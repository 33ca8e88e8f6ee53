import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { PostType } from '@/domain/posts/post';

export const POST_LOOKS: Record<PostType, { icon: IconName; tone: Tone }> = {
  news: { icon: 'megaphone-outline', tone: 'info' },
  event: { icon: 'calendar-outline', tone: 'warm' },
  discussion: { icon: 'chatbubbles-outline', tone: 'teal' },
  poll: { icon: 'stats-chart-outline', tone: 'primary' },
  helpSeek: { icon: 'help-buoy-outline', tone: 'pink' },
  helpOffer: { icon: 'heart-outline', tone: 'success' },
  marketOffer: { icon: 'pricetag-outline', tone: 'primary' },
  marketSeek: { icon: 'search-outline', tone: 'info' },
};
