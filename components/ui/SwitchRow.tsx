import type { ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useSpring } from '@/hooks/ui/useMotion';
import { useTheme } from '@/hooks/ui/useTheme';
import { Row } from './Row';
import { RowTexts } from './RowTexts';
import { Tappable } from './Tappable';

const THUMB_TRAVEL = 20;

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. The system's own would be a second control nested inside it. */
export function SwitchRow({ label, hint, value, onChange, disabled }: Props): ReactElement {
  const theme = useTheme();
  const isCramped = useIsCramped();
  const translateX = useSpring(value ? THUMB_TRAVEL : 0);
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Row style={isCramped ? styles.ownLine : styles.texts}>
        <RowTexts title={label} hint={hint} />
      </Row>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? theme.primary : theme.outline },
          disabled && styles.locked,
        ]}
      >
        <Animated.View
          style={[styles.thumb, { backgroundColor: theme.onPrimary, transform: [{ translateX }] }]}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  // A locked row stays readable: only its track fades.
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
    opacity: 1,
  },
  texts: { flex: 1 },
  ownLine: { width: '100%' },
  track: { width: 50, padding: 3, borderRadius: radius.full },
  thumb: { width: 24, height: 24, borderRadius: radius.full },
  locked: { opacity: 0.45 },
});
