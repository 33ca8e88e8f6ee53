import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import {
  chosenDate,
  periodOfOption,
  type DatePoll,
  type DatePollPost,
} from '@/domain/polls/datePoll';
import { countVoters, mayVote } from '@/domain/polls/poll';
import { useAccount } from '@/hooks/account/useAccount';
import { useVote } from '@/hooks/polls/useVote';
import { useNow } from '@/hooks/ui/useNow';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { openPost } from '@/lib/navigation';

/** On the card, which has no room for three answers to each date. */
export function DatePollGlance({ post }: { post: DatePollPost }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { poll, ownAnswers, isClosed } = useVote(post);
  if (isClosed) return <Outcome poll={poll} />;

  const isAsked = mayVote(user, post) && Object.keys(ownAnswers).length === 0;
  return (
    <Column gap="sm">
      <Fact icon="calendar-outline" text={t('datePolls.offered', { count: poll.options.length })} />
      <Fact icon="people-outline" text={t('datePolls.answered', { count: countVoters(poll) })} />
      <Button
        compact
        variant={isAsked ? 'primary' : 'secondary'}
        label={t(isAsked ? 'datePolls.answer' : 'datePolls.seeAnswers')}
        details={post.title}
        onPress={() => openPost(post.id)}
      />
    </Column>
  );
}

/** How a closed date poll has ended. */
export function Outcome({ poll }: { poll: DatePoll }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { chosen } = poll;
  const date = chosenDate(poll);
  if (!date || !chosen) return <Fact icon="lock-closed-outline" text={t('datePolls.noneChosen')} />;
  return (
    <Column gap="sm">
      <Fact
        icon="checkmark-circle"
        tone="success"
        text={t('datePolls.chosen', { date: formatTimes(periodOfOption(date, poll), now) })}
      />
      <Button
        compact
        variant="secondary"
        label={t('datePolls.toEvent')}
        onPress={() => openPost(chosen.eventId)}
      />
    </Column>
  );
}
