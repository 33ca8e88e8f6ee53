import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '@/constants/theme';
import type { EmptyStateProps } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { Button } from './Button';
import { Column } from './Column';
import { IconTile } from './IconTile';
import { Text } from './Text';

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactElement {
  const { border } = useTheme();
  return (
    <Column gap="md" centered style={styles.state}>
      <View style={[styles.halo, { borderColor: border }]}>
        <IconTile icon={icon} size={80} round />
      </View>
      <Column gap="sm" style={styles.texts}>
        <Text variant="heading" centered>
          {title}
        </Text>
        {!!hint && (
          <Text tone="quiet" centered>
            {hint}
          </Text>
        )}
      </Column>
      {action && <Button {...action} compact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  state: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  halo: { padding: spacing.sm, borderRadius: radius.full, borderWidth: 1 },
  texts: { width: '100%', maxWidth: 340 },
});
