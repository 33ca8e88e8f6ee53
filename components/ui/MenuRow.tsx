import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { MenuAction } from '@/constants/ui';
import { Badge, labelWithBadge } from './Badge';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { RowTexts } from './RowTexts';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends MenuAction {
  value?: string;
  badge?: number;
  chevron?: boolean;
}

export function MenuRow({
  icon,
  tone,
  label,
  hint,
  value,
  badge = 0,
  chevron = true,
  onPress,
}: Props): ReactElement {
  return (
    <Tappable
      label={labelWithBadge(label, badge)}
      details={[value, hint].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <Decoration>
        <IconTile icon={icon} tone={tone} />
      </Decoration>
      <RowTexts title={label} hint={hint} tone={tone === 'danger' ? tone : undefined} />
      {!!value && (
        <Text variant="small" tone="quiet" style={styles.value}>
          {value}
        </Text>
      )}
      {badge > 0 && <Badge count={badge} />}
      {chevron && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  value: { maxWidth: '35%', textAlign: 'right' },
});
