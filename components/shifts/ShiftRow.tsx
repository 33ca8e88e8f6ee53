import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { titleOfEntry, type AgendaEntry } from '@/domain/events/agenda';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft } from '@/domain/participants';
import { periodOfShift, takesHelpers, type Shift } from '@/domain/shifts/shift';
import { useRsvp } from '@/hooks/events/useRsvp';
import { useNow } from '@/hooks/ui/useNow';
import { useTheme } from '@/hooks/ui/useTheme';
import { helpedEventsSource, takeShift } from '@/lib/api/shifts';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { HelperNames } from './HelperNames';
import { ShiftStatus } from './ShiftStatus';

interface Props {
  post: EventPost;
  shift: Shift;
  names: Map<string, string | null>;
  /** Another shift of the reader's at the same time. */
  clash: AgendaEntry | undefined;
}

export function ShiftRow({ post, shift, names, clash }: Props): ReactElement {
  const { t } = useTranslation();
  const { border } = useTheme();
  const period = periodOfShift(post.event, shift);
  const now = useNow(period.endsAt);
  const rsvp = useRsvp(shift, {
    key: `shift/${post.id}/${shift.id}`,
    send: (taking) => takeShift(post.id, shift.id, taking),
    ownList: (user) => helpedEventsSource(user, now),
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
  const isOpen = post.status !== 'hidden' && takesHelpers(post.event, shift, now);
  const when = shift.hours ? formatTimes(period, now) : t('shifts.thing.name');
  const button = { compact: true, details: dotted(shift.label, when) };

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
    return placesLeft(places) > 0 ? (
      <Button {...button} label={t('shifts.signUp')} onPress={rsvp.accept} />
    ) : (
      <Button {...button} variant="secondary" label={t('shifts.wait')} onPress={rsvp.accept} />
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
      <Fact icon={shift.hours ? 'time-outline' : 'basket-outline'} text={when} />
      <HelperNames userIds={places.acceptedIds} names={names} />
      <HelperNames waiting userIds={places.waitingIds} names={names} />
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

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1 },
});
