import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cardOf } from '@/components/posts/cards';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { spacing } from '@/constants/theme';
import { excerpt } from '@/domain/text';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { postSource } from '@/lib/api/posts';
import { openPost } from '@/lib/navigation';

/** It does not scroll away, so it must leave room for the messages. */
const TITLE_LENGTH = 48;

/** The post that a chat is about, for as long as the reader may see it. */
export function ThreadTopic({ postId }: { postId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { data: post } = useLiveDocument(postSource(postId));
  if (!post) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconTile {...cardOf(post.type).look} />}
        title={excerpt(post.title, TITLE_LENGTH)}
        subtitle={t('chat.about')}
        onPress={() => openPost(post.id)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.md, marginBottom: spacing.sm, paddingVertical: 0 },
});
