import type { CardView } from '@/components/postBase/postView';
import type { DatePollPost } from '@/domain/polls/datePoll';
import type { PollPost } from '@/domain/polls/poll';
import { i18n } from '@/lib/i18n';
import { DatePollGlance } from './DatePollGlance';
import { PollBallot } from './PollBallot';

export const pollCard: CardView<PollPost> = {
  look: { icon: 'stats-chart-outline', tone: 'primary' },
  name: () => i18n.t('polls.type.name'),
  Card: PollBallot,
};

export const datePollCard: CardView<DatePollPost> = {
  look: { icon: 'calendar-number-outline', tone: 'primary' },
  name: () => i18n.t('datePolls.name'),
  Card: DatePollGlance,
};
