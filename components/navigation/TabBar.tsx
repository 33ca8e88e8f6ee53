import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Dot } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing } from '@/constants/theme';
import type { PairedIcon } from '@/constants/ui';
import type { Tab } from '@/hooks/navigation/useTabs';
import { useBottomInset } from '@/hooks/ui/useBottomClearance';
import { useSpring } from '@/hooks/ui/useMotion';
import { useTheme } from '@/hooks/ui/useTheme';
import type { BottomTabBarProps } from '@/lib/reactNavigation';

interface TabProps {
  label: string;
  icon?: PairedIcon;
  hasNews?: boolean;
  selected: boolean;
  onPress: () => void;
}

function TabButton({ label, icon = 'ellipse', hasNews, selected, onPress }: TabProps) {
  const { t } = useTranslation();
  const { tint } = useTheme().tones.primary;
  const presence = useSpring(selected ? 1 : 0);
  const tone = selected ? 'primary' : 'quiet';
  return (
    <Tappable
      role="tab"
      label={label}
      details={hasNews ? t('kit.hasNews') : undefined}
      aria-selected={selected}
      onPress={onPress}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={styles.tab}
    >
      <View style={styles.icon}>
        <Animated.View
          style={[
            styles.bubble,
            { backgroundColor: tint, opacity: presence, transform: [{ scaleX: presence }] },
          ]}
        />
        <Icon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
        {hasNews && <Dot style={styles.dot} />}
      </View>
      <Text variant="caption" tone={tone} bold numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {label}
      </Text>
    </Tappable>
  );
}

interface Props extends BottomTabBarProps {
  tabs: Tab[];
}

export function TabBar({ state, navigation, tabs }: Props): ReactElement {
  const theme = useTheme();
  const bottom = useBottomInset();
  const paddingHorizontal = useWindowDimensions().width < sizes.narrow ? spacing.sm : spacing.md;

  return (
    <View role="navigation" style={[styles.frame, { bottom, paddingHorizontal }]}>
      <View
        role="tablist"
        style={[
          styles.pill,
          {
            backgroundColor: theme.surface,
            borderColor: theme.border,
            boxShadow: theme.shadows.floating,
          },
        ]}
      >
        {state.routes.map(({ key, name, params }, index) => {
          const tab = tabs.find(({ route }) => route === name);
          const selected = index === state.index;
          function open() {
            const event = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (selected || event.defaultPrevented) return;
            void selectionAsync();
            navigation.navigate(name, params);
          }
          return (
            <TabButton
              key={key}
              label={tab?.label ?? name}
              icon={tab?.icon}
              hasNews={tab?.hasNews}
              selected={selected}
              onPress={open}
            />
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    minHeight: sizes.tabBar,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.full,
    borderWidth: 1,
  },
  // A long label takes room from the short ones beside it.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { alignItems: 'center', justifyContent: 'center', width: 48, height: 30 },
  dot: { position: 'absolute', top: 0, right: 6 },
  bubble: { ...StyleSheet.absoluteFillObject, borderRadius: radius.full },
});
