import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventGlance } from '@/components/events/EventGlance';
import { Settled } from '@/components/help/Settled';
import { PollBallot } from '@/components/polls/PollBallot';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { isEvent } from '@/domain/events/eventPost';
import type { Post } from '@/domain/posts/post';
import { openPost } from '@/lib/navigation';

import { PostHeading } from './PostHeading';
import { PostPictures } from './PostPictures';
import { TypePill } from './TypePill';

export const PostCard = memo(function PostCard({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const open = (): void => openPost(post.id);
  return (
    <Card role="article">
      <PostHeading post={post} />
      <Tappable role="link" label={post.title} onPress={open}>
        <Column gap="xs">
          <Text variant="heading">{post.title}</Text>
          {post.body !== '' && <Text numberOfLines={4}>{post.body}</Text>}
        </Column>
      </Tappable>
      <PostPictures post={post} />
      {isEvent(post) && <EventGlance post={post} />}
      {post.poll && <PollBallot post={post} poll={post.poll} />}
      {post.section === 'help' && <Settled post={post} />}
      <Row spread wrap>
        <TypePill type={post.type} />
        <Button
          compact
          variant="quiet"
          icon="chatbubble-outline"
          label={t('comments.count', { count: post.commentCount })}
          onPress={open}
        />
      </Row>
    </Card>
  );
});
