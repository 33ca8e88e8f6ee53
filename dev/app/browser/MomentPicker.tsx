import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type CSSProperties, type ReactElement } from 'react';

import { radius, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { MomentPickerProps } from '@/lib/device/types';

const DATE = 'yyyy-MM-dd';
const TIME = 'HH:mm';

export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, timeZone, onChange } = props;
  const theme = useTheme();
  // An input that is half typed reads as empty, and must not be reset under the typist's hands.
  const [halfTyped, setHalfTyped] = useState(false);
  const moment = new TZDate(value, timeZone);
  const shown = { date: format(moment, DATE), time: format(moment, TIME) };

  function pick(text: string): void {
    const { date, time }: typeof shown = { ...shown, [mode]: text };
    const picked = parse(`${date} ${time}`, `${DATE} ${TIME}`, moment).getTime();
    setHalfTyped(Number.isNaN(picked));
    if (!Number.isNaN(picked)) onChange(picked);
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={halfTyped ? '' : shown[mode]}
      onChange={(event) => pick(event.target.value)}
      onBlur={() => setHalfTyped(false)}
      style={{
        ...field,
        color: theme.text,
        colorScheme: theme.scheme,
        background: theme.surface,
        border: `1px solid ${theme.outline}`,
      }}
    />
  );
}

const field: CSSProperties = {
  boxSizing: 'border-box',
  minWidth: 0,
  minHeight: sizes.control,
  paddingInline: spacing.sm,
  borderRadius: radius.md,
  // The families that react-native-web gives all other text.
  font: `${typography.body.fontSize}px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
};
