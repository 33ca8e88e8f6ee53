import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import type { Look } from '@/constants/ui';
import { dotted } from '@/domain/dotted';
import type { VoteAnswer } from '@/domain/polls/calls';
import type { DateOption } from '@/domain/polls/datePoll';
import type { NamedVote } from '@/domain/polls/vote';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatMoment } from '@/lib/i18n/dates';
import { nameOf } from '@/lib/i18n/names';

export const ANSWER_LOOKS: Record<VoteAnswer | 'none', Look> = {
  yes: { icon: 'checkmark-circle', tone: 'success' },
  maybe: { icon: 'help-circle-outline', tone: 'warm' },
  no: { icon: 'close', tone: 'danger' },
  none: { icon: 'remove', tone: 'neutral' },
};

interface Columns {
  dates: DateOption[];
  width: number;
  /** The date that was chosen, or else the best so far. */
  markedId: string | undefined;
}

export function DatesRow({ dates, width, markedId }: Columns): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Row gap="xs" style={styles.dates}>
      <Column grow style={styles.padded}>
        <Text variant="small" tone="quiet">
          {t('datePolls.able')}
        </Text>
      </Column>
      {dates.map(({ id, startsAt, voteCount, maybeCount }) => (
        <Column
          key={id}
          centered
          accessible
          style={[
            styles.cell,
            styles.padded,
            { width: width - spacing.xs },
            id === markedId && { backgroundColor: tones.success.tint },
          ]}
        >
          <Text variant="caption" tone="quiet">
            {formatMoment(startsAt, 'weekday')}
          </Text>
          <Text variant="caption" bold centered>
            {formatMoment(startsAt, 'dayAndMonth')}
          </Text>
          <Text variant="caption" tone="quiet">
            {formatMoment(startsAt, 'time')}
          </Text>
          <Row gap="xs">
            {id === markedId && <Icon name="star" size={14} tone="success" />}
            <Text variant="small" bold>
              {voteCount + maybeCount}
            </Text>
          </Row>
        </Column>
      ))}
    </Row>
  );
}

export function VoterRow({ vote, dates, width }: Columns & { vote: NamedVote }): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  return (
    <Row gap="xs" role="group" aria-label={nameOf(vote)}>
      <Column grow>
        <Text variant="small" bold>
          {nameOf(vote)}
        </Text>
      </Column>
      {dates.map(({ id, startsAt }) => {
        const answer = vote.answers[id] ?? 'none';
        const { icon, tone } = ANSWER_LOOKS[answer];
        return (
          <Column
            key={id}
            centered
            accessible
            role="img"
            aria-label={dotted(
              formatMoment(startsAt, 'dayAndTime'),
              t(`datePolls.answers.${answer}`),
            )}
            style={[styles.cell, { width: width - spacing.xs, backgroundColor: tones[tone].tint }]}
          >
            <Icon name={icon} size={22} tone={tone} />
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-end' },
  padded: { paddingVertical: spacing.xs },
  cell: { justifyContent: 'center', minHeight: 36, borderRadius: radius.sm },
});
