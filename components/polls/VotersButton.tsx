import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { hasNamedVotes, type VotingPost } from '@/domain/polls/poll';
import { isShown } from '@/domain/postBase/basePost';

export function VotersButton({
  post,
  label,
}: {
  post: VotingPost;
  label: string;
}): ReactElement | null {
  if (!hasNamedVotes(post) || !isShown(post)) return null;
  const open = (): void => router.navigate(`/votes/${post.id}`);
  return <Button variant="secondary" icon="people-outline" label={label} onPress={open} />;
}
