import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { VOTE_ANSWERS } from '@/domain/polls/calls';
import { bestDate, chosenDate, type DatePoll } from '@/domain/polls/datePoll';
import type { NamedVote } from '@/domain/polls/vote';
import type { Live } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { ANSWER_LOOKS, DatesRow, VoterRow } from './GridRows';

const NAME_WIDTH = 96;
const DATE_WIDTH = 64;

/** Names by dates. Dates that do not fit are paged, since scrolling would take the names away. */
export function DateGrid({
  poll,
  votes,
}: {
  poll: DatePoll;
  votes: Live<NamedVote>;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const [first, setFirst] = useState(0);
  const room = (Math.min(width, sizes.column) - 2 * spacing.md) / fontScale;
  const fitting = Math.max(1, Math.floor((room - NAME_WIDTH) / DATE_WIDTH));
  const total = poll.options.length;
  const last = Math.min(first + fitting, total);
  const columns = {
    dates: poll.options.slice(first, last),
    // On a wide screen the cells grow, to stay close to the names.
    width: Math.max(DATE_WIDTH, (room - 2 * NAME_WIDTH) / Math.min(fitting, total)) * fontScale,
    markedId: (chosenDate(poll) ?? bestDate(poll, now))?.id,
  };

  return (
    <>
      <Column gap="sm" style={styles.head}>
        <Row wrap>
          {([...VOTE_ANSWERS, 'none'] as const).map((answer) => (
            <Fact key={answer} {...ANSWER_LOOKS[answer]} text={t(`datePolls.answers.${answer}`)} />
          ))}
        </Row>
        {columns.dates.length < total && (
          <Row spread>
            <IconButton
              icon="chevron-back"
              label={t('datePolls.earlier')}
              disabled={first === 0}
              onPress={() => setFirst(Math.max(0, first - fitting))}
            />
            <Text variant="small" bold centered>
              {t('datePolls.range', { first: first + 1, last, total })}
            </Text>
            <IconButton
              icon="chevron-forward"
              label={t('datePolls.later')}
              disabled={last === total}
              onPress={() => setFirst(last)}
            />
          </Row>
        )}
        <DatesRow {...columns} />
      </Column>
      <LiveRows
        list={votes}
        skeleton="row"
        empty={{
          icon: 'people-outline',
          title: t('polls.noVoters'),
          hint: t('polls.noVotersHint'),
        }}
        renderRow={(vote) => <VoterRow {...columns} vote={vote} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ head: { paddingHorizontal: spacing.md } });
