import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { inkOf, radius, sizes, spacing } from '@/constants/theme';
import type { Action, IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onPrimary',
  secondary: 'primary',
  quiet: 'primary',
  danger: 'danger',
} as const;

interface Props extends Action {
  variant?: keyof typeof TONES;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
}

export function Button({
  label,
  details,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
}: Props): ReactElement {
  const theme = useTheme();
  const tone = TONES[variant];
  const backgroundColor = {
    primary: theme.primary,
    secondary: theme.tones.primary.tint,
    danger: theme.tones.danger.tint,
    quiet: undefined,
  }[variant];
  const glows = variant === 'primary' && !compact && !disabled;

  return (
    <Tappable
      label={label}
      details={details}
      onPress={() => onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        glows && { boxShadow: theme.shadows.glow },
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={inkOf(theme, tone)} />
      ) : (
        icon && (
          <Decoration>
            <Icon name={icon} size={compact ? 18 : 20} tone={tone} />
          </Decoration>
        )
      )}
      <Text variant={compact ? 'small' : 'body'} tone={tone} bold centered>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.lg,
  },
  compact: { minHeight: sizes.target, borderRadius: radius.md },
});
