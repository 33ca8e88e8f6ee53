import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { DraftStatus, type DraftStatusProps } from './DraftStatus';

interface Props<Content> extends DraftStatusProps<Content> {
  title: string;
  children?: ReactNode;
}

/** A draft by itself, with all of its `text`. */
export function DraftCard<Content>({ title, children, ...status }: Props<Content>): ReactElement {
  return (
    <Card edge="warm" style={styles.card}>
      <Text variant="strong" numberOfLines={2}>
        {title}
      </Text>
      {children}
      {!!status.text && <Text>{status.text}</Text>}
      <DraftStatus {...status} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginVertical: 6 } });
