import { TZDate } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { MomentFace } from '@/components/device/MomentFace';
import { radius, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import type { MomentPickerProps } from '@/lib/device/types';

const DATE = 'yyyy-MM-dd';
const TIME = 'HH:mm';
/** While a year is typed, the input reports 0002, 0020 and 0202 as if they were meant. */
const REAL_DATES = { min: '1900-01-01', max: '9999-12-31' };

/** The browser's input writes dates its own way, so it lies unseen over the app's words until a key is used. */
export function MomentPicker(props: MomentPickerProps): ReactElement {
  const { mode, label, value, isEmpty, valueText, timeZone, onChange } = props;
  const { scheme, card, text: color, tones } = useTheme();
  const [isTyping, setTyping] = useState(false);
  const [isFocused, setFocused] = useState(false);
  // What is half typed must not be reset under the typist's hands.
  const [halfTyped, setHalfTyped] = useState<string>();
  const moment = new TZDate(value, timeZone);
  const shown = { date: format(moment, DATE), time: format(moment, TIME) };

  function pick({ value: text, validity }: HTMLInputElement): void {
    const isWhole = text !== '' && validity.valid;
    setHalfTyped(isWhole ? undefined : text);
    const { date, time }: typeof shown = { ...shown, [mode]: text };
    if (isWhole) onChange(parse(`${date} ${time}`, `${DATE} ${TIME}`, moment).getTime());
  }

  return (
    <View>
      <MomentFace mode={mode} valueText={valueText} isFocused={isFocused} />
      <input
        type={mode}
        aria-label={label}
        {...(mode === 'date' && REAL_DATES)}
        value={halfTyped ?? (isEmpty ? '' : shown[mode])}
        onChange={(event) => pick(event.target)}
        onClick={(event) => event.currentTarget.showPicker()}
        onFocus={() => setFocused(true)}
        onKeyUp={() => setTyping(true)}
        onBlur={() => {
          setFocused(false);
          setTyping(false);
          setHalfTyped(undefined);
        }}
        style={{
          ...overlay,
          opacity: Number(isTyping),
          color,
          background: card,
          borderColor: tones.primary.text,
          colorScheme: scheme,
        }}
      />
    </View>
  );
}

const overlay: CSSProperties = {
  position: 'absolute',
  boxSizing: 'border-box',
  width: '100%',
  height: '100%',
  paddingLeft: spacing.sm,
  borderStyle: 'solid',
  borderRadius: radius.md,
  font: `${typography.body.fontSize}px system-ui`,
  cursor: 'pointer',
};
