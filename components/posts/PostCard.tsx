import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PostDocuments } from '@/components/documents/PostDocuments';
import { ScheduleStatus } from '@/components/schedule/ScheduleStatus';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { plainText } from '@/domain/plainText';
import { isShown } from '@/domain/postBase/basePost';
import { wordingIn, type Post } from '@/domain/posts/post';
import { shortened } from '@/domain/text';
import { currentLanguage } from '@/lib/i18n';
import { openPost } from '@/lib/navigation';
import { CardAction } from './CardAction';
import { cardOf } from './cards';
import { PostHeading } from './PostHeading';
import { PostPictures } from './PostPictures';
import { ThanksButton } from './ThanksButton';

/** About as many characters as the card's lines show. */
const READ_ALOUD = 200;

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const open = (): void => openPost(post.id);
  const { title, body } = wordingIn(currentLanguage(), post);
  const text = plainText(body);
  const { Status, Card: Details } = cardOf(post.type);
  return (
    <Card role="article">
      <PostHeading showsType post={post} />
      {post.schedule && <ScheduleStatus post={post} />}
      {Status && <Status post={post} />}
      <Tappable role="link" label={title} details={shortened(text, READ_ALOUD)} onPress={open}>
        <Column gap="xs">
          <Text variant="heading">{title}</Text>
          {text !== '' && <Text numberOfLines={4}>{text}</Text>}
        </Column>
      </Tappable>
      <PostPictures low post={post} />
      <PostDocuments post={post} />
      {Details && <Details post={post} />}
      {isShown(post) && (
        // To the left, where the add button never covers them.
        <Row wrap gap="md" style={styles.actions}>
          <ThanksButton post={post} />
          {(!post.noComments || post.commentCount > 0) && (
            <CardAction
              icon="chatbubble-outline"
              label={t('comments.count', { count: post.commentCount })}
              details={title}
              onPress={open}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  actions: { marginVertical: -spacing.sm },
});
