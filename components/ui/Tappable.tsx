import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '@/constants/theme';

interface Props extends Omit<PressableProps, 'style' | 'aria-label'> {
  label: string;
  /** The rest of what it shows. A screen reader reads this and the label, and none of the content. */
  details?: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: labelled, large enough for a thumb, and giving way while pressed. */
export function Tappable({
  label,
  details,
  role = 'button',
  style,
  ...props
}: Props): ReactElement {
  return (
    <Pressable
      {...props}
      // React Native gives a tab no trait on iOS.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      // Not a hint, which comes after a pause and which many people switch off.
      accessibilityValue={{ text: details }}
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target },
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
