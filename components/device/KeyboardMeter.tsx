import type { ReactElement } from 'react';
import type * as SoftInput from 'react-native-avoid-softinput';
import type { KeyboardMeterProps } from '@/lib/device/types';

export function KeyboardMeter({ onHeight }: KeyboardMeterProps): ReactElement {
  // Only Android draws this. On iOS, merely importing the library would set it to work on every list.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { AvoidSoftInputView } = require('react-native-avoid-softinput') as typeof SoftInput;
  return (
    <AvoidSoftInputView
      enabled={false}
      onSoftInputHeightChange={({ nativeEvent }) => onHeight(nativeEvent.softInputHeight)}
    />
  );
}
