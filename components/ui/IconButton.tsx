import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '@/constants/theme';
import type { Action, IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { Badge, labelWithBadge } from './Badge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const TONES = { outlined: undefined, primary: 'onPrimary', quiet: 'quiet' } as const;

interface Props extends Action {
  icon: IconName;
  variant?: keyof typeof TONES;
  badge?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  details,
  onPress,
  variant = 'outlined',
  badge = 0,
  disabled,
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Tappable
      label={labelWithBadge(label, badge)}
      details={details}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        variant === 'outlined' && {
          backgroundColor: theme.surface,
          borderColor: theme.border,
          borderWidth: 1,
        },
        variant === 'primary' && { backgroundColor: theme.primary },
      ]}
    >
      <Icon name={icon} size={22} tone={TONES[variant]} />
      {badge > 0 && <Badge count={badge} style={styles.badge} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.target,
    height: sizes.target,
    borderRadius: radius.full,
  },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
