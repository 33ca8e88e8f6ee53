import { audience, isGroupAudience } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { AlertPost } from '@/domain/news/alert';
import type { AlertReach } from '@/domain/notifications/reach';
import { dayOf } from '@/domain/time/days';
import type { Identified, Source } from '@/lib/sync/source';
import { call } from './call';
import { postIn } from './posts';
import { documentSource, listSource } from './sources';

/** The alerts that have not ended before today: of one's municipality, or of a guest's groups. */
export function alertsSource(user: User, now: number): Source<AlertPost> {
  const homeId = user.homeMunicipalityId;
  return listSource<AlertPost>({
    collection: 'posts',
    audiences: homeId
      ? [audience.home(homeId), audience.from(homeId)]
      : user.audiences.filter(isGroupAudience),
    filters: [['alert.endsAt', '>', dayOf(now)]],
    order: { field: 'alert.endsAt', direction: 'asc', of: (post) => post.alert.endsAt },
    decode: postIn<AlertPost>,
    cache: { name: 'alerts', keeps: () => true },
  });
}

export function alertReachSource(postId: string): Source<AlertReach & Identified> {
  return documentSource<AlertReach>('alertReach', postId);
}

export function giveAllClear(postId: string): Promise<void> {
  return call('giveAllClear', { postId });
}
