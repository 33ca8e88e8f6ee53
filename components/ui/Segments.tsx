import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MOST_FIXED_SCALE, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ChoiceProps } from './choice';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** With less of the window than this for each, segments tighten before they wrap. */
const ROOMY_WIDTH = 74;

export function Segments<T>({ label, options, value, onChange }: ChoiceProps<T>): ReactElement {
  const theme = useTheme();
  const isTight = useWindowDimensions().width / options.length < ROOMY_WIDTH;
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
            style={[
              styles.segment,
              isTight && styles.tight,
              selected && { backgroundColor: theme.tones.primary.tint },
            ]}
          >
            {option.icon && <Icon name={option.icon} size={16} tone={tone} />}
            <Text
              variant={isTight ? 'caption' : 'small'}
              tone={tone}
              bold
              centered
              maxFontSizeMultiplier={MOST_FIXED_SCALE}
            >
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
  tight: { paddingHorizontal: 2 },
});
