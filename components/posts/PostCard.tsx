import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EventGlance } from '@/components/events/EventGlance';
import { Settled } from '@/components/help/Settled';
import { PriceLine } from '@/components/market/PriceLine';
import { AlertStatus } from '@/components/news/AlertStatus';
import { PollBallot } from '@/components/polls/PollBallot';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { isEvent } from '@/domain/events/eventPost';
import { wordingIn } from '@/domain/news/alert';
import type { Post } from '@/domain/posts/post';
import { shortened } from '@/domain/text';
import { currentLanguage } from '@/lib/i18n';
import { openPost } from '@/lib/navigation';
import { CardAction } from './CardAction';
import { PostHeading } from './PostHeading';
import { PostPictures } from './PostPictures';
import { ThanksButton } from './ThanksButton';

/** About as many characters as the card's lines show. */
const READ_ALOUD = 200;

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const open = (): void => openPost(post.id);
  const { title, body } = wordingIn(currentLanguage(), post);
  return (
    <Card role="article">
      <PostHeading post={post} />
      {post.alert && <AlertStatus alert={post.alert} />}
      <Tappable role="link" label={title} details={shortened(body, READ_ALOUD)} onPress={open}>
        <Column gap="xs">
          <Text variant="heading">{title}</Text>
          {body !== '' && <Text numberOfLines={4}>{body}</Text>}
        </Column>
      </Tappable>
      <PostPictures post={post} />
      {isEvent(post) && <EventGlance post={post} />}
      {post.poll && <PollBallot post={post} poll={post.poll} />}
      {post.market && <PriceLine post={post} item={post.market} />}
      {post.section === 'help' && <Settled post={post} />}
      <Row wrap spread style={styles.actions}>
        <ThanksButton post={post} />
        <CardAction
          icon="chatbubble-outline"
          label={t('comments.count', { count: post.commentCount })}
          details={title}
          onPress={open}
        />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  actions: { marginVertical: -spacing.sm },
});
