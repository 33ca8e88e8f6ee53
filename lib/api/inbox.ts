import { audience } from '@/domain/accounts/audiences';
import { type Enquiry, type EnquiryState } from '@/domain/chat/enquiry';
import type { Source } from '@/lib/sync/source';
import { call } from './call';
import { listSource, MAX_COUNTED, orderedBy } from './sources';

export function inboxSource(groupId: string, state: EnquiryState): Source<Enquiry> {
  return listSource<Enquiry>({
    collection: 'threads',
    audiences: [audience.editors(groupId)],
    filters: [['state', '==', state]],
    order: orderedBy('activeAt', 'desc'),
    pageSize: state === 'open' ? MAX_COUNTED : undefined,
  });
}

export function setEnquiryState(threadId: string, state: EnquiryState): Promise<void> {
  return call('setEnquiryState', { threadId, state });
}

export async function openDamageReport(id: string, groupId: string): Promise<string> {
  return (await call('openDamageReport', { id, groupId })).threadId;
}
