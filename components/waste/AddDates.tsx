import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { MomentField } from '@/components/forms/MomentField';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { dotted } from '@/domain/dotted';
import { fittedRhythm } from '@/domain/series/rhythm';
import { WASTE_LIMITS, type ZoneOfGroup } from '@/domain/waste/calls';
import {
  blankDatesForm,
  datesFormSchema,
  enteredDays,
  holidaysIn,
  usualEnd,
  type DatesForm,
} from '@/domain/waste/form';
import { useField } from '@/hooks/forms/useField';
import { useLeaveGuard } from '@/hooks/forms/useLeaveGuard';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { saveWasteKind, wasteZoneSource } from '@/lib/api/waste';
import { formatMoment } from '@/lib/i18n/dates';
import { rhythmOptions } from '@/lib/i18n/rhythms';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { HolidayFields } from './HolidayFields';

/** One date or a rhythm of them, for that kind or for one that is typed in. */
export function AddDates({ kind = '', ...target }: ZoneOfGroup & { kind?: string }): ReactElement {
  const { t } = useTranslation();
  const zone = useLiveDocument(wasteZoneSource(target.zoneId)).data;
  const [now] = useState(Date.now);
  const { control, submit, busy } = useServerForm(
    datesFormSchema(now),
    blankDatesForm(kind, now),
    save,
  );
  const form = useWatch({ control }) as DatesForm;
  const closeScreen = useCloseScreen();
  const guard = useLeaveGuard(form.kind !== kind || form.day !== null);
  const day = useField(control, 'day');
  const rhythm = useField(control, 'rhythm');
  const until = useField(control, 'until');
  const exceptions = useField(control, 'exceptions');

  async function save(typed: DatesForm): Promise<void> {
    const add = enteredDays(typed).map((one) => ({ day: one }));
    await saveWasteKind({ ...target, kind: typed.kind, note: typed.note || null, add });
    showToast(t('wasteDates.saved'), 'success');
    guard.lift();
    closeScreen();
  }

  function chooseDay(chosen: number): void {
    if (form.until === usualEnd(first)) until.onChange(usualEnd(chosen));
    day.onChange(chosen);
  }

  const first = form.day ?? now;
  const days = enteredDays(form);
  const last = days.at(-1);
  return (
    <Screen
      title={t('wasteDates.add')}
      subtitle={dotted(zone?.name, kind)}
      onBack={goBack}
      footer={<Button label={t('groups.save')} busy={busy} onPress={submit} />}
    >
      <ScrollBody>
        {!kind && (
          <FormText
            control={control}
            name="kind"
            label={t('wasteDates.kind')}
            hint={t('wasteDates.kindHint')}
            limit={WASTE_LIMITS.kindName}
          />
        )}
        <MomentField
          dateOnly
          label={t('wasteDates.firstDay')}
          hint={form.day ? formatMoment(first, 'longWeekday') : undefined}
          error={day.error}
          isEmpty={!form.day}
          value={first}
          onChange={chooseDay}
        />
        {form.day !== null && (
          <ChoiceChips<DatesForm['rhythm']>
            label={t('series.howOften')}
            options={[{ value: 'once', label: t('wasteDates.once') }, ...rhythmOptions(first)]}
            value={form.rhythm === 'once' ? 'once' : fittedRhythm(form.rhythm, first)}
            onChange={rhythm.onChange}
          />
        )}
        {form.rhythm !== 'once' && (
          <MomentField
            {...until}
            dateOnly
            label={t('series.until')}
            hint={
              last && days.length > 1
                ? t('series.summary', { dates: days.length, last: formatMoment(last, 'date') })
                : undefined
            }
          />
        )}
        {!kind && (
          <FormText
            control={control}
            name="note"
            label={t('wasteDates.note')}
            hint={t('wasteDates.noteHint')}
            limit={WASTE_LIMITS.note}
          />
        )}
        <HolidayFields days={holidaysIn(form)} {...exceptions} />
      </ScrollBody>
    </Screen>
  );
}
