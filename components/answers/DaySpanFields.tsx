import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import type { DaySpan } from '@/domain/events/calls';

interface Props {
  value: DaySpan;
  onChange: (span: DaySpan) => void;
}

/** Each day pushes the other along, so the last is never before the first. */
export function DaySpanFields({ value: { from, until }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MomentField
        dateOnly
        label={t('answers.from')}
        value={from}
        onChange={(day) => onChange({ from: day, until: Math.max(day, until) })}
      />
      <MomentField
        dateOnly
        label={t('answers.until')}
        value={until}
        onChange={(day) => onChange({ from: Math.min(from, day), until: day })}
      />
    </>
  );
}
