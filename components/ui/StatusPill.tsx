import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: Props): ReactElement {
  const { text, tint } = useTheme().tones[tone];
  // The outer row keeps the pill from stretching across a column.
  return (
    <Row style={styles.frame}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: tint }]}>
        {icon ? (
          <Icon name={icon} size={14} tone={tone} />
        ) : (
          <View style={[styles.dot, { backgroundColor: text }]} />
        )}
        <Text variant="caption" tone={tone} bold>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  dot: { width: 6, height: 6, borderRadius: radius.full },
});
