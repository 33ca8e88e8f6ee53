import type { Query } from 'firebase-admin/firestore';
import { byStart, isEvent, type EventPost } from '@/domain/events/eventPost';
import { memoized } from '@/domain/memoized';
import { isAlert, isInForce } from '@/domain/news/alert';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { dayOf, DAYS_A_WEEK, type Period } from '@/domain/time/days';
import type { WasteZone } from '@/domain/waste/zone';
import { WEEK_LIMITS } from '@/domain/website/calls';
import { municipalities, posts, wasteZones } from '../core/collections';
import { firstMatching } from '../core/paging';
import { isOpenGroup } from '../postBase/openGroup';
import { isListed, NEWS_TYPES } from './content';

/** Today and the six days after it. Every post in it is marked public. */
export interface Week extends Period {
  municipalityName: string;
  alerts: Post[];
  events: EventPost[];
  officialNotices: Post[];
  otherNotices: Post[];
  zones: WasteZone[];
}

export async function readWeek(municipalityId: string, now: number): Promise<Week> {
  const municipality = (await municipalities().doc(municipalityId).get()).data();
  refuseUnless(municipality, 'notFound');

  const period = { startsAt: dayOf(now), endsAt: dayOf(now, DAYS_A_WEEK) };
  const marked = posts()
    .where('municipalityId', '==', municipalityId)
    .where('onWebsite', '==', true);
  const isOpen = memoized(isOpenGroup);
  const read = (query: Query<Post>, limit: number, isWanted: (post: Post) => boolean) =>
    firstMatching(
      query,
      limit,
      (post) => isListed(post, now) && isWanted(post) && isOpen(post.authorGroupId),
    );
  const isUrgent = (post: Post): boolean => isAlert(post) && isInForce(post.alert, now);

  function readNotices(days: number, official: boolean): Promise<Post[]> {
    const recent = marked
      .where('type', 'in', NEWS_TYPES)
      .where('createdAt', '>=', dayOf(now, -days))
      .orderBy('createdAt', 'desc');
    return read(recent, WEEK_LIMITS.notices, (post) => {
      const isOfficial = post.authorGroup?.officialFor === municipalityId;
      return isOfficial === official && !isUrgent(post);
    });
  }

  const ofTheWeek = marked
    .where('event.endsAt', '>', now)
    .where('event.startsAt', '<', period.endsAt)
    .orderBy('event.endsAt')
    .orderBy('event.startsAt');
  const unended = marked.where('alert.endsAt', '>', now).orderBy('alert.endsAt');
  const [alerts, events, officialNotices, otherNotices, zones] = await Promise.all([
    read(unended, WEEK_LIMITS.alerts, isUrgent),
    read(ofTheWeek, WEEK_LIMITS.events, isEvent),
    readNotices(WEEK_LIMITS.officialDays, true),
    readNotices(DAYS_A_WEEK, false),
    wasteZones().where('municipalityId', '==', municipalityId).get(),
  ]);
  return {
    ...period,
    municipalityName: municipality.name,
    alerts,
    events: events.filter(isEvent).sort(byStart),
    officialNotices,
    otherNotices,
    zones: zones.docs.map((zone) => zone.data()),
  };
}
