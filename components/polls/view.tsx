import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PostView } from '@/components/postBase/postView';
import { Fact } from '@/components/ui/Fact';
import type { PollPost } from '@/domain/polls/poll';
import { i18n } from '@/lib/i18n';
import { PollBallot } from './PollBallot';
import { PollFields } from './PollFields';

export const pollView: PostView<PollPost> = {
  look: { icon: 'stats-chart-outline', tone: 'primary' },
  name: () => i18n.t('polls.type.name'),
  exampleTitle: () => i18n.t('polls.type.exampleTitle'),
  titleLabel: () => i18n.t('composer.question'),
  LeadFields: PollFields,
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
