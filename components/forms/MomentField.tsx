import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, type FieldTexts } from '@/components/ui/Field';
import { Row } from '@/components/ui/Row';
import { TIME_ZONE } from '@/domain/deployment';
import type { DateStyle } from '@/domain/i18n/dates';
import { formatMoment } from '@/lib/i18n/dates';
import { services } from '@/lib/services';

interface Props extends FieldTexts {
  value: number;
  onChange: (value: number) => void;
  dateOnly?: boolean;
  dateStyle?: DateStyle;
  /** Asks for a date, and uses `value` only as the place where its calendar opens. */
  isEmpty?: boolean;
}

export function MomentField({
  value,
  onChange,
  dateOnly,
  dateStyle = 'date',
  isEmpty,
  ...texts
}: Props): ReactElement {
  const { t } = useTranslation();
  const { MomentPicker } = services().device;
  const modes = dateOnly || isEmpty ? (['date'] as const) : (['date', 'time'] as const);
  return (
    <Field {...texts}>
      <Row wrap>
        {modes.map((mode) => (
          <MomentPicker
            key={mode}
            mode={mode}
            label={t(`dates.${mode}Of`, { label: texts.label })}
            value={value}
            isEmpty={isEmpty}
            valueText={
              isEmpty ? t('dates.choose') : formatMoment(value, mode === 'date' ? dateStyle : mode)
            }
            timeZone={TIME_ZONE}
            onChange={onChange}
          />
        ))}
      </Row>
    </Field>
  );
}
