import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { MomentField } from '@/components/forms/MomentField';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { movedHours } from '@/domain/shifts/move';
import { SHIFT_LIMITS } from '@/domain/shifts/shift';
import { hoursOf, periodOn } from '@/domain/time/wallClock';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

interface Props extends ComposerPart {
  index: number;
  /** The event's first day. */
  day: number;
  /** What the edit adds to the hours in the form. */
  offset: number;
  onRemove: () => void;
}

export function ShiftFields({ control, index, day, offset, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const hours = useField(control, `event.shifts.${index}.hours`);
  const period = hours.value && periodOn(day, movedHours(hours.value, offset));
  const kind = period ? 'shift' : 'thing';
  const setPeriod = (startsAt: number, endsAt: number): void =>
    hours.onChange(movedHours(hoursOf({ startsAt, endsAt }, day), -offset));

  return (
    <Card role="group" aria-label={t(`shifts.${kind}.name`)}>
      <Row spread>
        <Text variant="strong">{t(`shifts.${kind}.name`)}</Text>
        <IconButton icon="trash-outline" label={t('shifts.remove')} onPress={onRemove} />
      </Row>
      <FormText
        control={control}
        name={`event.shifts.${index}.label`}
        label={t(`shifts.${kind}.label`)}
        placeholder={t(`shifts.${kind}.example`)}
        limit={SHIFT_LIMITS.label}
      />
      {period && (
        <>
          <MomentField
            label={t('shifts.from')}
            value={period.startsAt}
            onChange={(start) =>
              setPeriod(start, start + Math.max(period.endsAt - period.startsAt, 0))
            }
          />
          <MomentField
            label={t('shifts.until')}
            value={period.endsAt}
            onChange={(end) => setPeriod(period.startsAt, end)}
            error={hours.error}
          />
        </>
      )}
      <FormText
        control={control}
        name={`event.shifts.${index}.needed`}
        label={t(`shifts.${kind}.needed`)}
        inputMode="numeric"
      />
    </Card>
  );
}
