import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { RadioChips } from '@/components/ui/RadioChips';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { VOTE_ANSWERS } from '@/domain/polls/calls';
import {
  bestDate,
  mayChooseDate,
  periodOfOption,
  type DatePollPost,
} from '@/domain/polls/datePoll';
import { mayVote } from '@/domain/polls/poll';
import { isShown } from '@/domain/postBase/basePost';
import { useAccount } from '@/hooks/account/useAccount';
import { useVote } from '@/hooks/polls/useVote';
import { useNow } from '@/hooks/ui/useNow';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { ChooseDate } from './ChooseDate';
import { Outcome } from './DatePollGlance';
import { VotersButton } from './VotersButton';

export function DateBallot({ post }: { post: DatePollPost }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();
  const { poll, ownAnswers, isClosed, vote } = useVote(post);
  const isRunning = !isClosed && post.status === 'published' && isShown(post);
  const mayAnswer = isRunning && mayVote(user, post);
  const best = isRunning ? bestDate(poll, now) : undefined;
  const answers = VOTE_ANSWERS.map((value) => ({ value, label: t(`datePolls.answers.${value}`) }));

  return (
    <Column gap="md">
      {isClosed && <Outcome poll={poll} />}
      {mayAnswer && <Fact icon="eye-outline" tone="warm" text={t('datePolls.howTo')} />}
      {poll.options.map((date) => {
        const label = formatTimes(periodOfOption(date, poll), now);
        return (
          <Column key={date.id} gap="xs">
            <Row wrap spread>
              <Text variant="strong">{label}</Text>
              {date === best && (
                <StatusPill tone="success" icon="star" label={t('datePolls.best')} />
              )}
            </Row>
            <Text variant="small" tone="quiet">
              {t('datePolls.tally', { yes: date.voteCount, maybe: date.maybeCount })}
            </Text>
            {mayAnswer && date.startsAt > now && (
              <RadioChips
                wrap
                grow
                label={label}
                options={answers}
                value={ownAnswers[date.id]}
                onChange={(answer) => answer && vote(date, answer)}
              />
            )}
          </Column>
        );
      })}
      <VotersButton post={post} label={t('datePolls.grid')} />
      {mayChooseDate(user, post, now) && <ChooseDate post={post} />}
    </Column>
  );
}
