import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Dot, labelWithBadge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius } from '@/constants/theme';
import type { Action, PairedIcon } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';

export interface SideBarItemProps extends Pick<Action, 'label' | 'onPress'> {
  icon: PairedIcon;
  role?: 'tab';
  selected?: boolean;
  badge?: number;
  hasNews?: boolean;
}

export function SideBarItem(props: SideBarItemProps): ReactElement {
  const { label, icon, role, selected, badge = 0, hasNews, onPress } = props;
  const { t } = useTranslation();
  const { tint } = useTheme().tones.primary;
  const tone = selected ? 'primary' : 'quiet';
  return (
    <Tappable
      role={role}
      label={labelWithBadge(label, badge)}
      details={hasNews ? t('kit.hasNews') : undefined}
      aria-selected={role && selected}
      onPress={() => onPress()}
      style={[styles.item, selected && { backgroundColor: tint }]}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={22} tone={tone} />
      <Text variant="small" tone={tone} bold style={styles.label}>
        {label}
      </Text>
      {badge > 0 && <Badge count={badge} />}
      {hasNews && <Dot />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    borderRadius: radius.md,
  },
  label: { flex: 1 },
});
