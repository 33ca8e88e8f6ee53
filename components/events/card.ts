import type { CardView } from '@/components/postBase/postView';
import type { EventPost } from '@/domain/events/eventPost';
import { i18n } from '@/lib/i18n';
import { EventGlance } from './EventGlance';

export const eventCard: CardView<EventPost> = {
  look: { icon: 'calendar-outline', tone: 'warm' },
  name: () => i18n.t('events.type.name'),
  Card: EventGlance,
};
