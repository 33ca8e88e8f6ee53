import { useState, type ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { isEvent } from '@/domain/events/eventPost';
import { shownShiftOffset } from '@/domain/events/form';
import { nextHours } from '@/domain/shifts/form';
import { SHIFT_LIMITS } from '@/domain/shifts/shift';
import type { Hours } from '@/domain/time/wallClock';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { newId } from '@/lib/ids';
import { confirm } from '@/lib/stores/dialog';
import { ShiftFields } from './ShiftFields';

/** One row, until the organiser asks for helpers. */
export function RosterFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'event.shifts',
    keyName: 'key',
  });
  const [original, event] = useWatch({ control, name: ['original', 'event'] });
  const { startsAt, shifts } = event;
  const offset = shownShiftOffset(event, isEvent(original) ? original.event : undefined);
  const [isOpen, setOpen] = useState(fields.length > 0);
  if (!isOpen) {
    return (
      <MenuRow
        icon="hand-left-outline"
        tone="pink"
        label={t('shifts.ask')}
        hint={t('shifts.askHint')}
        onPress={() => setOpen(true)}
      />
    );
  }

  function add(hours: Hours | null): void {
    append(
      { id: newId(), label: '', needed: '2', hours },
      { focusName: `event.shifts.${fields.length}.label` },
    );
  }

  async function drop(id: string, index: number): Promise<void> {
    const isTaken =
      isEvent(original) &&
      original.event.shifts.some((one) => one.id === id && one.acceptedCount > 0);
    const question = {
      title: t('shifts.removeQuestion'),
      message: t('shifts.removeWarning'),
      confirmLabel: t('shifts.removeConfirm'),
      destructive: true,
    };
    if (!isTaken || (await confirm(question))) remove(index);
  }

  return (
    <>
      <SectionTitle>{t('shifts.ask')}</SectionTitle>
      {fields.map(({ key, id }, index) => (
        <ShiftFields
          key={key}
          control={control}
          index={index}
          day={startsAt}
          offset={offset}
          onRemove={() => drop(id, index)}
        />
      ))}
      {fields.length < SHIFT_LIMITS.shifts && (
        <>
          <Button
            variant="secondary"
            icon="add"
            label={t('shifts.shift.add')}
            onPress={() => add(nextHours(startsAt, shifts, offset))}
          />
          <Button
            variant="secondary"
            icon="add"
            label={t('shifts.thing.add')}
            onPress={() => add(null)}
          />
        </>
      )}
    </>
  );
}
