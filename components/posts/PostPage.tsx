import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactButton } from '@/components/chat/ContactButton';
import { EventPanel } from '@/components/events/EventPanel';
import { Settled } from '@/components/help/Settled';
import { ItemDetails } from '@/components/market/ItemDetails';
import { AlertStatus } from '@/components/news/AlertStatus';
import { AllClearButton } from '@/components/news/AllClearButton';
import { OtherWording } from '@/components/news/OtherWording';
import { PollBallot } from '@/components/polls/PollBallot';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { LinkedText } from '@/components/ui/LinkedText';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { isEvent } from '@/domain/events/eventPost';
import { wordingIn } from '@/domain/news/alert';
import { mayManage, type Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { currentLanguage } from '@/lib/i18n';
import { PostHeading } from './PostHeading';
import { PostPictures } from './PostPictures';
import { ThanksButton } from './ThanksButton';

/** The whole post, above its comments. */
export function PostPage({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { title, body } = wordingIn(currentLanguage(), post);
  return (
    <Card role="article" style={styles.page}>
      <PostHeading post={post} />
      {post.alert && <AlertStatus alert={post.alert} />}
      <Text role="heading" variant="title">
        {title}
      </Text>
      {body !== '' && <LinkedText text={body} />}
      <OtherWording post={post} />
      <PostPictures post={post} />
      {isEvent(post) && <EventPanel post={post} />}
      {post.poll && <PollBallot post={post} poll={post.poll} />}
      {post.poll && <Fact icon="eye-off-outline" text={t('polls.secret')} />}
      {post.market && <ItemDetails post={post} item={post.market} />}
      {post.section === 'help' && <Settled post={post} changeable={mayManage(user, post)} />}
      {post.alert?.allClear === false && mayManage(user, post) && <AllClearButton post={post} />}
      <ContactButton post={post} />
      {post.status !== 'hidden' && <ThanksButton post={post} />}
    </Card>
  );
}

const styles = StyleSheet.create({ page: { marginVertical: spacing.sm } });
