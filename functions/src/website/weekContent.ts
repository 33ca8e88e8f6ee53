import type { Query } from 'firebase-admin/firestore';
import { memoized } from '@/domain/memoized';
import type { Post } from '@/domain/posts/post';
import { refuseUnless } from '@/domain/refusal';
import { dayOf, DAYS_A_WEEK, type Period } from '@/domain/time/days';
import type { WasteZone } from '@/domain/waste/zone';
import { WEEK_LIMITS } from '@/domain/website/calls';
import { municipalities, posts, wasteZones } from '../core/collections';
import { firstMatching } from '../core/paging';
import { isOpenGroup } from '../postBase/openGroup';
import { ALL_POST_AREAS, areaOf } from '../posts/postAreas';
import { isListed, NEWS_TYPES, readDated, type DatedPost } from './content';

/** Today and the six days after it. Every post in it is marked public. */
export interface Week extends Period {
  municipalityName: string;
  alerts: Post[];
  events: DatedPost[];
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
  const isUrgent = (post: Post): boolean => areaOf(post.type).isUrgent?.(post, now) ?? false;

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

  const ahead = { since: now, until: period.endsAt };
  const unended = ALL_POST_AREAS.flatMap((area) => area.urgentAmong?.(marked, now) ?? []);
  const [alerts, events, officialNotices, otherNotices, zones] = await Promise.all([
    Promise.all(unended.map((query) => read(query, WEEK_LIMITS.alerts, isUrgent))),
    readDated(marked, ahead, (query) => read(query, WEEK_LIMITS.events, () => true)),
    readNotices(WEEK_LIMITS.officialDays, true),
    readNotices(DAYS_A_WEEK, false),
    wasteZones().where('municipalityId', '==', municipalityId).get(),
  ]);
  return {
    ...period,
    municipalityName: municipality.name,
    alerts: alerts.flat(),
    events,
    officialNotices,
    otherNotices,
    zones: zones.docs.map((zone) => zone.data()),
  };
}
