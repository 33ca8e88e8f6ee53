import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ContactButton } from '@/components/chat/ContactButton';
import { PostDocuments } from '@/components/documents/PostDocuments';
import { ScheduleStatus } from '@/components/schedule/ScheduleStatus';
import { Card } from '@/components/ui/Card';
import { RichText } from '@/components/ui/RichText';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { sharesAudience } from '@/domain/accounts/audiences';
import { wordingIn, type Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useIsNarrow } from '@/hooks/ui/useIsCramped';
import { currentLanguage } from '@/lib/i18n';
import { PostHeading } from './PostHeading';
import { PostPictures } from './PostPictures';
import { ThanksButton } from './ThanksButton';
import { viewOf } from './views';

/** The whole post, above its comments. */
export function PostPage({ post }: { post: Post }): ReactElement {
  const { title, body } = wordingIn(currentLanguage(), post);
  const { Status, Page: Details } = viewOf(post.type);
  const isNarrow = useIsNarrow();
  const isReader = sharesAudience(useAccount().user.audiences, post.audiences);
  return (
    <Card role="article" style={styles.page}>
      <PostHeading post={post} />
      {post.schedule && <ScheduleStatus post={post} />}
      {Status && <Status post={post} />}
      <Text role="heading" variant={isNarrow ? 'heading' : 'title'}>
        {title}
      </Text>
      {body !== '' && <RichText text={body} />}
      <PostPictures post={post} />
      <PostDocuments post={post} />
      {Details && <Details post={post} />}
      {isReader && <ContactButton post={post} />}
      {isReader && <ThanksButton post={post} />}
    </Card>
  );
}

const styles = StyleSheet.create({ page: { marginVertical: spacing.sm } });
