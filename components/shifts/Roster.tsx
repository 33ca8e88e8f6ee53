import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { agendaOf, clashingShift } from '@/domain/events/agenda';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft } from '@/domain/participants';
import { openShifts } from '@/domain/shifts/shift';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnShifts } from '@/hooks/events/useOwnShifts';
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
  // As they stood when the page opened, or a row would jump away under the finger that fills it.
  const [openIds] = useState(() => openShifts(post.event, now).map(({ id }) => id));
  const openFirst = [
    ...shifts.filter(({ id }) => openIds.includes(id)),
    ...shifts.filter(({ id }) => !openIds.includes(id)),
  ];
  // This event's shifts come from the page itself, which is ahead of the list.
  const elsewhere = useOwnShifts(now).filter((entry) => entry.post.id !== post.id);
  const answers = useOwnAnswers(({ events = {} }) => events);
  const agenda = [...agendaOf(user, [post], answers), ...elsewhere];

  const helpers = useLiveList(helpersSource(post.id)).rows;
  const needed = shifts.reduce((sum, shift) => sum + shift.maxParticipants, 0);
  const taken = shifts.reduce((rest, shift) => rest - placesLeft(shift), needed);
  const progress = t('shifts.progress', { taken, needed });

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
      {openFirst.map((shift) => (
        <ShiftRow
          key={shift.id}
          post={post}
          shift={shift}
          spot={answers[post.id]?.shifts[shift.id]}
          helpers={helpers}
          clash={clashingShift(agenda, post, shift)}
        />
      ))}
    </Column>
  );
}
