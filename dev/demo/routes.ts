import { DEMO_INVITATION, type DemoPerson } from './logins';

/** Who opens a route. A visitor is not signed in. */
export type Viewer = DemoPerson | 'visitor';

/**
 * Every route, by at least one address that the demo fills. Accounts get random ids, so `:heidi`
 * stands for that person's; `withUserIds` puts them in.
 */
const ADDRESSES = {
  visitor: [
    '/welcome',
    '/name',
    '/home',
    '/rules',
    '/phone',
    '/code',
    '/taken',
    '/owner',
    '/legal',
    '/invitation',
    `/invitation/${DEMO_INVITATION}`,
  ],
  anna: [
    '/',
    '/events',
    '/help',
    '/market',
    '/village',
    '/post/katze',
    '/post/markttag',
    '/post/dorffest',
    '/post/fahrt',
    '/post/bicycle',
    '/compose',
    '/compose?type=poll',
    '/compose?type=datePoll',
    '/post/fondueabend',
    '/votes/fondueabend',
    '/votes/probetag',
    '/search',
    '/watches',
    '/notifications',
    '/chat',
    '/chat/group_musikverein',
    '/groups',
    '/group/new',
    '/group/hofladen',
    '/group/gemeinde/damage',
    '/neighbours',
    '/user/:heidi',
    '/region',
    '/waste',
    '/report?targetType=post&targetId=katze',
    '/settings',
    '/settings/blocked',
    '/settings/calendar',
    '/settings/delete',
    '/settings/devices',
    '/settings/drafts',
    '/settings/family',
    '/settings/move',
    '/settings/notifications',
    '/settings/number',
    '/nowhere',
  ],
  ruedi: [
    '/answers/familientag',
    '/compose?type=event&authorGroupId=musikverein',
    '/group/musikverein',
    '/group/musikverein/admin',
    '/group/musikverein/contact',
    '/group/musikverein/edit',
    '/group/musikverein/import',
    '/group/musikverein/invite',
    '/group/musikverein/lists',
    '/group/musikverein/members',
    '/group/musikverein/removed',
    '/group/musikverein/requests',
    '/group/musikverein/team/vorstand',
    '/group/musikverein/website',
  ],
  sandra: [
    '/post/rohrbruch',
    '/group/gemeinde/inbox',
    '/group/gemeinde/figures',
    '/group/gemeinde/scheduled',
    '/group/gemeinde/waste',
    '/group/gemeinde/waste/dorf',
    '/group/gemeinde/waste/add?zoneId=dorf',
    '/group/gemeinde/waste/kind?zoneId=dorf&kind=Kehricht',
    '/post/einladung',
    '/post/baugesuch',
  ],
  marco: [
    '/moderation',
    '/case/post_rendite',
    '/hide?targetType=post&targetId=katze',
    '/reported/rendite',
  ],
  karin: ['/village'],
  peter: ['/post/rendite', '/decision/post_rendite'],
} satisfies Partial<Record<Viewer, string[]>>;

/** What the visitor has answered, so that every step of the sign-up opens. */
export const VISITOR_ANSWERS = {
  firstName: 'Lea',
  lastName: 'Muster',
  postalCode: '4710',
  phone: '079 000 20 01',
};

export const DEMO_ROUTES = Object.entries(ADDRESSES) as [Viewer, addresses: string[]][];
