import type { PostView } from '@/components/postBase/postView';
import { LaterDatesReview } from '@/components/series/LaterDatesReview';
import { ScopeField } from '@/components/series/ScopeField';
import type { EventPost } from '@/domain/events/eventPost';
import { useEventMenu } from '@/hooks/events/useEventMenu';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { eventCard } from './card';
import { describeEventField } from './describeField';
import { EventFields } from './EventFields';
import { EVENT_OPTIONS } from './eventOptions';
import { EventPanel } from './EventPanel';

export const eventView: PostView<EventPost> = {
  ...eventCard,
  exampleTitle: () => i18n.t('events.type.exampleTitle'),
  TopFields: ScopeField,
  LeadFields: EventFields,
  options: EVENT_OPTIONS,
  Review: LaterDatesReview,
  describeField: describeEventField,
  Page: EventPanel,
  summary: ({ event }) => formatMoment(event.startsAt, 'date'),
  useMenu: useEventMenu,
};
