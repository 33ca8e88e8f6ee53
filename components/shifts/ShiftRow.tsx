import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { EventPost } from '@/domain/events/eventPost';
import { placesLeft } from '@/domain/events/places';
import { periodOfShift, takesHelpers, type Shift } from '@/domain/shifts/shift';
import { useNow } from '@/hooks/useNow';
import { usePlace } from '@/hooks/usePlace';
import { useTheme } from '@/hooks/useTheme';
import { helpedEventsSource, takeShift } from '@/lib/api/shifts';
import { formatTimes } from '@/lib/i18n/eventTimes';

import { ShiftStatus } from './ShiftStatus';

interface Props {
  post: EventPost;
  shift: Shift;
  names: Map<string, string | null>;
}

export function ShiftRow({ post, shift, names }: Props): ReactElement {
  const { t } = useTranslation();
  const { border } = useTheme();
  const period = periodOfShift(post.event, shift);
  const now = useNow(period.endsAt);
  const place = usePlace(shift, {
    key: `shift/${post.id}/${shift.id}`,
    send: (taking) => takeShift(post.id, shift.id, taking),
    ownList: (user) => helpedEventsSource(user, now),
  });
  const { places, state } = place;
  const isOpen = post.status !== 'hidden' && takesHelpers(post.event, shift, now);
  const named = (ids: string[]): string => ids.flatMap((id) => names.get(id) ?? []).join(', ');
  const [helping, waiting] = [named(places.acceptedIds), named(places.waitingIds)];

  function action(): ReactElement {
    if (state !== 'declined') {
      return (
        <Button
          compact
          variant="secondary"
          label={t('shifts.withdraw')}
          disabled={place.isSending}
          onPress={place.decline}
        />
      );
    }
    return placesLeft(places) > 0 ? (
      <Button compact label={t('shifts.signUp')} onPress={place.accept} />
    ) : (
      <Button compact variant="secondary" label={t('shifts.wait')} onPress={place.accept} />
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
      {shift.hours ? (
        <Fact icon="time-outline" text={formatTimes(period, now)} />
      ) : (
        <Fact icon="basket-outline" text={t('shifts.thing.name')} />
      )}
      {helping !== '' && <Fact icon="people-outline" text={helping} />}
      {waiting !== '' && (
        <Fact icon="hourglass-outline" text={t('shifts.waiting', { names: waiting })} />
      )}
      {state === 'accepted' && (
        <Fact icon="checkmark-circle" tone="success" text={t('shifts.youHelp')} />
      )}
      {isOpen && (
        <Row spread wrap>
          <ShiftStatus of={place} />
          {action()}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, borderBottomWidth: 1 },
});
