import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RollCall } from '@/components/answers/RollCall';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { isEvent } from '@/domain/events/eventPost';
import { organises } from '@/domain/events/rollCall';
import { postLink } from '@/domain/postBase/basePost';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { postSource } from '@/lib/api/posts';

export default function AnswersScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { data: post, ...loading } = useLiveDocument(postSource(postId));
  if (!post) return <PendingScreen title={t('events.people.accepted')} of={loading} />;
  if (!isEvent(post) || !organises(user, post)) return <Redirect href={postLink(post.id)} />;
  return <RollCall key={post.id} post={post} />;
}
