import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { agendaOf, clashingShift } from '@/domain/events/agenda';
import { ownEventAnswers } from '@/domain/events/answer';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft } from '@/domain/participants';
import type { Shift } from '@/domain/shifts/shift';
import { useAccount } from '@/hooks/account/useAccount';
import { useAwaitsOtherShifts, useOwnShifts } from '@/hooks/events/useOwnShifts';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useOwnAnswers } from '@/hooks/posts/useOwnAnswers';
import { useNow } from '@/hooks/ui/useNow';
import { helpersSource } from '@/lib/api/shifts';
import { ShiftRow } from './ShiftRow';

/** An event's shifts and things to bring: who has signed up, and where people are missing. */
export function Roster({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { shifts } = post.event;
  const now = useNow();
  const timed = shifts
    .filter(({ hours }) => hours)
    .sort((one, other) => (one.hours?.from ?? 0) - (other.hours?.from ?? 0));
  const things = shifts.filter(({ hours }) => !hours);
  // This event's shifts come from the page itself, which is ahead of the list.
  const elsewhere = useOwnShifts(now).filter((entry) => entry.post.id !== post.id);
  const isClashUnknown = useAwaitsOtherShifts(post.id, now);
  const answers = useOwnAnswers(ownEventAnswers.of);
  const agenda = [...agendaOf(user, [post], answers), ...elsewhere];

  const helpers = useLiveList(helpersSource(post.id)).rows;
  const needed = shifts.reduce((sum, shift) => sum + shift.maxParticipants, 0);
  const taken = shifts.reduce((rest, shift) => rest - placesLeft(shift), needed);
  const progress = t('shifts.progress', { taken, needed });

  const rowOf = (shift: Shift): ReactElement => (
    <ShiftRow
      key={shift.id}
      post={post}
      shift={shift}
      spot={answers[post.id]?.shifts[shift.id]}
      helpers={helpers}
      isClashUnknown={isClashUnknown}
      clash={clashingShift(agenda, post, shift)}
    />
  );

  return (
    <Column gap="sm">
      <Row spread wrap>
        <Text role="heading" aria-level={2} variant="heading">
          {t('shifts.title')}
        </Text>
        <Text variant="small" tone="quiet">
          {progress}
        </Text>
      </Row>
      <ProgressBar label={progress} value={taken / needed} />
      {timed.map(rowOf)}
      {things.length > 0 && timed.length > 0 && <SectionTitle>{t('shifts.toBring')}</SectionTitle>}
      {things.map(rowOf)}
    </Column>
  );
}
