import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const theme = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: theme.surface, borderColor: theme.border }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? 'primary' : 'quiet';
        return (
          <Tappable
            key={String(option.value)}
            role="tab"
            label={option.label}
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, selected && { backgroundColor: theme.tones.primary.tint }]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text variant="small" tone={tone} bold centered>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.md,
  },
});
