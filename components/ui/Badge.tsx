import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { i18n } from '@/lib/i18n';
import { Text } from './Text';

const MAX_SHOWN = 99;

interface Props {
  count: number;
  style?: StyleProp<ViewStyle>;
}

/** The label of a control that wears a badge, which screen readers skip. */
export function labelWithBadge(label: string, badge: number): string {
  return badge > 0 ? i18n.t('kit.withBadge', { label, badge }) : label;
}

/** A count of what is new. */
export function Badge({ count, style }: Props): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: theme.destructive }, style]}>
      <Text variant="caption" tone="onPrimary" bold numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {count > MAX_SHOWN ? `${MAX_SHOWN}+` : count}
      </Text>
    </View>
  );
}

/** Says that something is new, without a count. */
export function Dot({ style }: Pick<Props, 'style'>): ReactElement {
  const { t } = useTranslation();
  const backgroundColor = useTheme().tones.danger.text;
  return (
    <View
      role="img"
      aria-label={t('kit.hasNews')}
      style={[styles.dot, { backgroundColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: radius.full },
  badge: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: radius.full,
  },
});
