import type { ReactElement } from 'react';
import { StatusPill } from '@/components/ui/StatusPill';
import { mayManage } from '@/domain/postBase/basePost';
import type { Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { timeText } from './timeText';

/** When the post appears or ends. Only its editors need to know. */
export function ScheduleStatus({ post }: { post: Post }): ReactElement | null {
  const { user } = useAccount();
  const { phase, schedule } = post;
  const isScheduled = phase === 'scheduled';
  const label = isScheduled
    ? timeText('appears', schedule?.publishAt)
    : timeText(phase === 'ended' ? 'hasEnded' : 'ends', schedule?.showUntil);
  if (!label || !mayManage(user, post)) return null;
  return <StatusPill icon="time-outline" tone={isScheduled ? 'warm' : 'neutral'} label={label} />;
}
