import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { inputColors } from '@/components/ui/inputColors';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import type { MomentPickerProps } from '@/lib/device/types';

interface Props extends Pick<MomentPickerProps, 'mode' | 'valueText'> {
  isFocused?: boolean;
}

/** What a picker shows while it is closed. */
export function MomentFace({ mode, valueText, isFocused = false }: Props): ReactElement {
  return (
    <Row style={[styles.face, inputColors(useTheme(), { isFocused })]}>
      <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} tone="primary" />
      <Text>{valueText}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  face: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
