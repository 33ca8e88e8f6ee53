import type { Transaction } from '../core/transaction';
import { announce } from '../notifications/announce';

const ABOUT_ACCOUNT = { category: 'essential', detail: '', actorId: null, postId: null } as const;

export function announceSignIn(tx: Transaction, userId: string, device: string | null): void {
  announce(
    tx,
    { ...ABOUT_ACCOUNT, kind: 'newSignIn', params: { device }, link: '/settings/devices' },
    { userIds: [userId] },
  );
}

export function announceLostNumber(tx: Transaction, userId: string): void {
  announce(
    tx,
    { ...ABOUT_ACCOUNT, kind: 'numberLost', params: {}, link: '/settings/number' },
    { userIds: [userId] },
  );
}

export function announceEndedCalendarLink(tx: Transaction, userId: string): void {
  announce(
    tx,
    { ...ABOUT_ACCOUNT, kind: 'calendarLinkEnded', params: {}, link: '/settings/calendar' },
    { userIds: [userId] },
  );
}
