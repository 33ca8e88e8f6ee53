import { ENQUIRY_STATES, senderIdOf, type Enquiry, type EnquiryState } from '@/domain/chat/enquiry';
import { dotted } from '@/domain/dotted';
import { i18n } from '.';
import { nameOf } from './names';

export function stateOptions(): { value: EnquiryState; label: string }[] {
  return ENQUIRY_STATES.map((value) => ({ value, label: i18n.t(`inbox.states.${value}`) }));
}

/** The topic stands in for a first message without words, or by someone whom the reader blocked. */
export function subjectOf(enquiry: Enquiry, blockedIds: string[]): string {
  const isBlocked = blockedIds.some((id) => id === senderIdOf(enquiry));
  return (!isBlocked && enquiry.subject) || i18n.t(`inbox.topics.${enquiry.topic}`);
}

export function standingOf({ state, handler }: Enquiry): string {
  return dotted(i18n.t(`inbox.states.${state}`), handler && nameOf(handler));
}

export function handlingOf({ state, handler }: Enquiry): string | undefined {
  if (state === 'open' || !handler) return undefined;
  return i18n.t(`inbox.handling.${state}`, { name: nameOf(handler) });
}
