import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing } from '@/constants/theme';
import { useBottomInset } from '@/hooks/ui/useBottomClearance';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useSheetMotion } from '@/hooks/ui/useSheetMotion';
import { useTheme } from '@/hooks/ui/useTheme';
import { useDialogStore } from '@/lib/stores/dialog';
import { AboveKeyboard } from './AboveKeyboard';
import { Backdrop } from './Backdrop';
import { DoubleTapGuard } from './DoubleTapGuard';
import { IconButton } from './IconButton';
import { Layer } from './Layer';
import { Overlays } from './Overlays';
import { Row } from './Row';
import { ScrollBody } from './ScrollBody';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Panel({ visible, title, onClose, children }: SheetProps) {
  const { t } = useTranslation();
  const theme = useTheme();
  const marginTop = useSafeAreaInsets().top + spacing.lg;
  const paddingBottom = useBottomInset();
  const isWide = useIsWide();
  const { translateY, backdropOpacity, drag, close } = useSheetMotion(visible, onClose);

  return (
    <>
      <Backdrop opacity={backdropOpacity} onPress={close} />
      <DoubleTapGuard />
      <AboveKeyboard style={[styles.frame, isWide && styles.centered]}>
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide && styles.floating,
            { marginTop, backgroundColor: theme.surface, transform: [{ translateY }] },
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={[styles.handle, !isWide && { backgroundColor: theme.border }]} />
              <Row spread style={styles.header}>
                <Text role="heading" variant="heading" numberOfLines={3}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('kit.close')} onPress={close} />
              </Row>
            </View>
          </GestureDetector>
          <ScrollBody alwaysBounceVertical={false} contentContainerStyle={{ paddingBottom }}>
            {children}
          </ScrollBody>
        </Animated.View>
      </AboveKeyboard>
    </>
  );
}

export function Sheet(panel: SheetProps): ReactElement {
  const isAsking = useDialogStore(({ open, answer }) => open !== null && answer === null);
  return (
    <Layer isCovered={isAsking} visible={panel.visible} label={panel.title} onClose={panel.onClose}>
      <GestureHandlerRootView>
        <Panel {...panel} />
        <Overlays />
      </GestureHandlerRootView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  centered: { justifyContent: 'center' },
  floating: { maxWidth: 520, marginBottom: spacing.lg, borderRadius: radius.xl },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.full,
  },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
