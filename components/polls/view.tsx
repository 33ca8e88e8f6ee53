import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostView } from '@/components/postBase/postView';
import { Fact } from '@/components/ui/Fact';
import { pollIn } from '@/domain/polls/definition';
import type { PollPost } from '@/domain/polls/poll';
import { i18n } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { PollBallot } from './PollBallot';
import { PollFields } from './PollFields';

export const pollView: PostView<PollPost> = {
  look: { icon: 'stats-chart-outline', tone: 'primary' },
  name: () => i18n.t('polls.type.name'),
  exampleTitle: () => i18n.t('polls.type.exampleTitle'),
  titleLabel: () => i18n.t('composer.question'),
  LeadFields: PollFields,
  describeField(name, input) {
    const { options, closesAt } = pollIn(input);
    return name === 'options'
      ? { label: i18n.t('polls.answers'), text: options.join('\n') }
      : { label: i18n.t('polls.closes'), text: formatMoment(closesAt, 'dayAndTime') };
  },
  Card: PollBallot,
  Page: PollPage,
};

function PollPage({ post }: { post: PollPost }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PollBallot post={post} />
      <Fact icon="eye-off-outline" text={t('polls.secret')} />
    </>
  );
}
