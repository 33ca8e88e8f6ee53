import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import type { Action, IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Action {
  icon?: IconName;
  /** Left out for a chip that acts rather than toggles. */
  selected?: boolean;
  role?: 'checkbox' | 'radio';
  disabled?: boolean;
  /** Takes its share of the line's spare width. */
  grow?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  role = 'checkbox',
  disabled,
  grow,
}: Props): ReactElement {
  const theme = useTheme();
  const colors = selected
    ? { backgroundColor: theme.primary, borderColor: theme.primary }
    : { backgroundColor: theme.card, borderColor: theme.border };
  return (
    <Tappable
      label={label}
      role={selected === undefined ? 'button' : role}
      aria-checked={selected}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.chip, grow && styles.grow, colors]}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'onPrimary' : 'primary'} />}
      <Text variant="small" tone={selected ? 'onPrimary' : undefined} bold>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.xl,
    borderWidth: 1,
  },
  grow: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
