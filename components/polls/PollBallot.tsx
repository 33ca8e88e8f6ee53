import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { countVoters, isMultiple, percentOf, type PollPost } from '@/domain/polls/poll';
import { isShown } from '@/domain/postBase/basePost';
import { useVote } from '@/hooks/polls/useVote';
import { formatMoment } from '@/lib/i18n/dates';
import { VoteButton } from './VoteButton';

export function PollBallot({ post }: { post: PollPost }): ReactElement {
  const { t } = useTranslation();
  const { poll, ownAnswers, isClosed, vote } = useVote(post);
  const count = countVoters(poll);
  const multiple = isMultiple(poll);
  const moment = formatMoment(poll.closesAt, 'dayAndTime');
  // Until the server has closed it, votes that were sent in time may still arrive.
  const isCounting = post.status === 'published' && isShown(post);

  return (
    <Column gap="sm">
      {multiple && <Fact icon="checkmark-done-outline" text={t('polls.multiple.fact')} />}
      {poll.named && <Fact icon="eye-outline" tone="warm" text={t('polls.named.fact')} />}
      <Column gap="sm" role={multiple ? 'group' : 'radiogroup'} aria-label={post.title}>
        {poll.options.map((option) => (
          <VoteButton
            key={option.id}
            label={option.label}
            percent={isClosed || count > 0 ? percentOf(option, poll) : undefined}
            role={multiple ? 'checkbox' : 'radio'}
            isChosen={option.id in ownAnswers}
            isClosed={isClosed}
            onPress={() => vote(option, multiple && option.id in ownAnswers ? 'no' : 'yes')}
          />
        ))}
      </Column>
      <Row wrap spread>
        <Fact icon="people-outline" text={t('polls.votes', { count })} />
        {isClosed ? (
          <Fact
            icon="lock-closed-outline"
            text={t(isCounting ? 'polls.counting' : 'polls.final')}
          />
        ) : (
          <Fact icon="time-outline" text={t('polls.openUntil', { moment })} />
        )}
      </Row>
    </Column>
  );
}
