import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { parseRichText, type Block } from '@/domain/richText';
import { Spans } from './LinkedText';
import { Text } from './Text';

/** A longer text with its paragraphs, lists, bold words and links. */
export function RichText({ text }: { text: string }): ReactElement {
  const blocks = useMemo(() => parseRichText(text), [text]);
  return (
    <View style={styles.blocks}>
      {blocks.map((block, position) => (
        <TextBlock key={position} block={block} />
      ))}
    </View>
  );
}

function TextBlock({ block }: { block: Block }): ReactElement {
  if (block.kind === 'paragraph') return <Spans spans={block.spans} />;
  return (
    <View role="list" style={styles.list}>
      {block.items.map(({ number, spans }, position) => (
        <View key={position} role="listitem" style={styles.item}>
          <Text aria-hidden={!number} style={styles.marker}>
            {number ? `${number}.` : '•'}
          </Text>
          <Spans spans={spans} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: 12 },
  list: { gap: spacing.xs },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { flexShrink: 0, minWidth: spacing.lg, textAlign: 'right' },
});
