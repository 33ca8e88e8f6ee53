import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { DraftStatus, type DraftStatusProps } from './DraftStatus';

/** A draft above a list. */
export function DraftCard<Content>({
  title,
  ...status
}: DraftStatusProps<Content> & { title: string }): ReactElement {
  return (
    <Card edge="warm" style={styles.card}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      <DraftStatus {...status} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: 6 } });
