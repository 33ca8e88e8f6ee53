import { dequal } from 'dequal';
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

interface Props {
  post: Post;
}

export const PostCard = memo(function PostCard({ post }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Card role="article">
      <Content post={post} />
      {isShown(post) && (
        // To the left, where the add button never covers them.
        <Row wrap gap="md" style={styles.actions}>
          <ThanksButton post={post} />
          {(!post.noComments || post.commentCount > 0) && (
            <CardAction
              icon="chatbubble-outline"
              label={t('comments.count', { count: post.commentCount })}
              details={wordingIn(currentLanguage(), post).title}
              onPress={() => openPost(post.id)}
            />
          )}
        </Row>
      )}
    </Card>
  );
});

/** Thanks and comments arrive often, and change only the card's foot. */
function isSameButForCounts(before: Props, { post }: Props): boolean {
  const { thanksCount, commentCount } = post;
  return dequal({ ...before.post, thanksCount, commentCount }, post);
}

const Content = memo(function Content({ post }: Props): ReactElement {
  // The wording follows the language.
  useTranslation();
  const { title, body } = wordingIn(currentLanguage(), post);
  const text = plainText(body);
  const { Status, Card: Details } = cardOf(post.type);
  return (
    <>
      <PostHeading showsType post={post} />
      {post.schedule && <ScheduleStatus post={post} />}
      {Status && <Status post={post} />}
      <Tappable
        role="link"
        label={title}
        details={shortened(text, READ_ALOUD)}
        onPress={() => openPost(post.id)}
      >
        <Column gap="xs">
          <Text variant="heading">{title}</Text>
          {text !== '' && <Text numberOfLines={4}>{text}</Text>}
        </Column>
      </Tappable>
      <PostPictures low post={post} />
      <PostDocuments post={post} />
      {Details && <Details post={post} />}
    </>
  );
}, isSameButForCounts);

const styles = StyleSheet.create({
  actions: { marginVertical: -spacing.sm },
});
