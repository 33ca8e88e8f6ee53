import type { PostView } from '@/components/postBase/postView';
import { datePollIn } from '@/domain/polls/dateDefinition';
import type { DatePollPost } from '@/domain/polls/datePoll';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { datePollCard } from './card';
import { DateBallot } from './DateBallot';
import { DatePollFields, DurationField, formatDuration } from './DatePollFields';

export const datePollView: PostView<DatePollPost> = {
  ...datePollCard,
  exampleTitle: () => i18n.t('datePolls.exampleTitle'),
  LeadFields: DatePollFields,
  options: [
    {
      name: () => i18n.t('datePolls.duration'),
      paths: ['datePoll.duration'],
      summary: ({ datePoll: { duration } }) => !!duration && formatDuration(duration),
      Fields: DurationField,
    },
  ],
  describeField(name, input) {
    const { dates, place, duration } = datePollIn(input);
    if (name === 'place') return { label: i18n.t('events.place'), text: place };
    if (name === 'duration')
      return { label: i18n.t('datePolls.duration'), text: formatDuration(duration ?? 0) };
    const inOrder = [...dates].sort((a, b) => a - b);
    const text = inOrder.map((date) => formatMoment(date, 'dayAndTime')).join('\n');
    return { label: i18n.t('datePolls.dates'), text };
  },
  Page: DateBallot,
};
