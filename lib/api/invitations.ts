import {
  type InvitationRequest,
  type InvitingGroup,
  type SharedInvitation,
} from '@/domain/groups/invitation';
import { call } from './call';

export function fetchInvitation(request: InvitationRequest): Promise<SharedInvitation> {
  return call('invitation', request);
}

export function previewInvitation(code: string): Promise<InvitingGroup> {
  return call('previewInvitation', { code });
}

export function acceptInvitation(code: string): Promise<void> {
  return call('acceptInvitation', { code });
}
