import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing } from '@/constants/theme';
import type { Action } from '@/constants/ui';
import { useBottomBars } from '@/hooks/ui/useBottomClearance';
import { useTheme } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Put it before its list: the Tab key and a screen reader never get past one that keeps loading. */
export function AddButton({ label, onPress }: Action): ReactElement {
  const theme = useTheme();
  const bottom = useBottomBars() + spacing.md;
  return (
    <Tappable
      label={label}
      onPress={() => onPress()}
      style={[
        styles.button,
        { bottom, backgroundColor: theme.primary, boxShadow: theme.shadows.glow },
      ]}
    >
      <Icon name="add" size={32} tone="onPrimary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.addButton,
    height: sizes.addButton,
    borderRadius: radius.full,
  },
});
