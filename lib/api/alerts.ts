import { audience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import { giveAllClearCall } from '@/domain/news/calls';
import type { Post } from '@/domain/posts/post';
import { dayOf } from '@/domain/time/days';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { listSource } from './sources';

/** The alerts of one's own municipality that have not ended before today. */
export function alertsSource({ homeMunicipalityId }: User, now: number): Source<Post> {
  return listSource<Post>({
    collection: 'posts',
    audiences: [audience.home(homeMunicipalityId), audience.from(homeMunicipalityId)],
    filters: [['alert.endsAt', '>', dayOf(now)]],
    order: { field: 'alert.endsAt', direction: 'asc', of: (post) => post.alert?.endsAt ?? 0 },
    cache: { name: 'alerts', keeps: () => true },
  });
}

export function giveAllClear(postId: string): Promise<void> {
  return call(giveAllClearCall, { postId });
}
