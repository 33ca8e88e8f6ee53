import { useEffect, type ReactElement } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing, type Tone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { useSpring } from '@/hooks/ui/useMotion';
import { useTheme } from '@/hooks/ui/useTheme';
import { speak } from '@/lib/device/speech';
import type { ToastMessage } from '@/lib/stores/toast';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  warm: 'warning',
};

export function Toast({ toast }: { toast: ToastMessage }): ReactElement {
  const theme = useTheme();
  const top = useSafeAreaInsets().top + spacing.sm;
  const translateY = useSpring(0, -spacing.lg);

  useEffect(() => speak(toast.message), [toast]);

  return (
    <Animated.View style={[styles.frame, { top, transform: [{ translateY }] }]}>
      <Row
        accessible
        role="alert"
        style={[
          styles.toast,
          {
            backgroundColor: theme.card,
            borderColor: theme.border,
            boxShadow: theme.shadows.floating,
          },
        ]}
      >
        <Decoration>
          <Icon name={ICONS[toast.tone] ?? 'information-circle'} size={24} tone={toast.tone} />
        </Decoration>
        <Text bold>{toast.message}</Text>
      </Row>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 420,
    gap: 12,
    padding: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
