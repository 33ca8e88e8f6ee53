import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { dotted } from '@/domain/dotted';
import type { DatesForm } from '@/domain/waste/form';
import { holidayOn, workingDayBeside } from '@/domain/waste/holidays';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  days: number[];
  value: DatesForm['exceptions'];
  onChange: (exceptions: DatesForm['exceptions']) => void;
  error: string | undefined;
}

/** Asks what becomes of each collection that falls on a holiday. */
export function HolidayFields({ days, value, onChange, error }: Props): ReactElement | null {
  const { t } = useTranslation();
  const fields = days.flatMap((day) => {
    const holiday = holidayOn(day);
    if (!holiday) return [];
    const others = [workingDayBeside(day, -1), workingDayBeside(day, 1)];
    return (
      <ChoiceChips<number | null>
        key={day}
        label={dotted(t(`holidays.${holiday}`), formatMoment(day, 'date'))}
        options={[
          { value: day, label: t('wasteDates.takesPlace') },
          { value: null, label: t('wasteDates.dropped') },
          ...others.map((other) => ({ value: other, label: formatMoment(other, 'day') })),
        ]}
        value={value[day]}
        error={day in value ? undefined : error}
        onChange={(chosen) => onChange({ ...value, [day]: chosen })}
      />
    );
  });
  if (fields.length === 0) return null;
  return (
    <>
      <Banner
        tone="warm"
        icon="flag-outline"
        title={t('wasteDates.holidays')}
        hint={t('wasteDates.holidaysHint')}
      />
      {fields}
    </>
  );
}
