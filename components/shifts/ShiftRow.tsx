import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { fullName } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { titleOfEntry, type AgendaEntry } from '@/domain/events/agenda';
import { ALONE } from '@/domain/events/answer';
import { helpersIn, type Attendance } from '@/domain/events/attendance';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft, type AttendanceState, type Spot } from '@/domain/participants';
import { isShown } from '@/domain/postBase/basePost';
import { periodOfShift, takesHelpers, type Shift } from '@/domain/shifts/shift';
import { useAccount } from '@/hooks/account/useAccount';
import { useRsvp, type Rsvp } from '@/hooks/events/useRsvp';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { helpedEventsSource, takeShift } from '@/lib/api/shifts';
import { waitingText } from '@/lib/i18n/answers';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { HelperNames, type Helper } from './HelperNames';

interface Props {
  post: EventPost;
  shift: Shift;
  /** The reader's, if they have the shift or wait for it. */
  spot: Spot | undefined;
  /** Of the whole event. */
  helpers: Attendance[];
  /** Another shift of the reader's at the same time. */
  clash: AgendaEntry | undefined;
  isClashUnknown: boolean;
}

const NOT_HELPING: Spot = { state: 'declined', position: 0 };

export function ShiftRow({
  post,
  shift,
  spot = NOT_HELPING,
  helpers,
  clash,
  isClashUnknown,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { border } = useTheme();
  const period = periodOfShift(post.event, shift);
  const now = useNow(period.endsAt);
  const rsvp = useRsvp(shift, spot, {
    key: `shift/${post.id}/${shift.id}`,
    send: (party) => takeShift(post.id, shift.id, party !== null),
    ownList: () => helpedEventsSource(user, now),
    spoken: { accepted: t('shifts.youHelp'), declined: t('shifts.youWithdrew') },
    beforeAccept: clash && {
      title: t('shifts.clash.question'),
      message: t('shifts.clash.warning', {
        shift: dotted(titleOfEntry(clash), formatTimes(clash, now)),
      }),
      confirmLabel: t('shifts.clash.confirm'),
    },
  });
  const { places, state } = rsvp;
  const signUp = (): Promise<void> => rsvp.accept(ALONE);
  const isOpen = isShown(post) && takesHelpers(post.event, shift, now);
  const when = shift.hours ? formatTimes(period, now) : t('shifts.thing.name');
  const button = { compact: true, details: dotted(shift.label, when) };

  /** The reader's own name follows their tap, ahead of the list. */
  function those(wanted: AttendanceState): Helper[] {
    const listed = helpersIn(helpers, shift.id, wanted);
    if (state !== wanted) return listed.filter(({ userId }) => userId !== user.id);
    const isListed = listed.some(({ userId }) => userId === user.id);
    return isListed ? listed : [...listed, { userId: user.id, authorName: fullName(user) }];
  }

  function action(): ReactElement {
    if (state !== 'declined') {
      return (
        <Button
          {...button}
          variant="secondary"
          label={t('shifts.withdraw')}
          disabled={rsvp.isSending}
          onPress={rsvp.decline}
        />
      );
    }
    const joining = { ...button, disabled: isClashUnknown, onPress: signUp };
    return placesLeft(places) > 0 ? (
      <Button {...joining} label={t('shifts.signUp')} />
    ) : (
      <Button {...joining} variant="secondary" label={t('shifts.wait')} />
    );
  }

  return (
    <Column
      role="group"
      aria-label={shift.label}
      gap="xs"
      style={[styles.row, { borderColor: border }]}
    >
      <Text variant="strong">{shift.label}</Text>
      {shift.hours && <Fact icon="time-outline" text={when} />}
      <HelperNames helpers={those('accepted')} />
      <HelperNames waiting helpers={those('waitlisted')} />
      {state === 'accepted' && (
        <Fact icon="checkmark-circle" tone="success" text={t('shifts.youHelp')} />
      )}
      {isOpen && (
        <Row spread wrap>
          <ShiftStatus of={rsvp} />
          {action()}
        </Row>
      )}
    </Column>
  );
}

function ShiftStatus({ of }: { of: Rsvp<Shift> }): ReactElement {
  const { t } = useTranslation();
  const { places, state, waitingPosition } = of;
  const missing = placesLeft(places);

  if (missing > 0) return <StatusPill tone="pink" label={t('shifts.missing', { missing })} />;
  if (state === 'waitlisted')
    return <StatusPill tone="warm" label={waitingText(waitingPosition)} />;
  return <StatusPill tone="success" label={t('shifts.complete')} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1 },
});
