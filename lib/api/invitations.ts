import {
  acceptInvitationCall,
  invitationCall,
  previewInvitationCall,
  type InvitationRequest,
  type InvitingGroup,
  type SharedInvitation,
} from '@/domain/groups/invitation';
import { call } from './call';

export function fetchInvitation(request: InvitationRequest): Promise<SharedInvitation> {
  return call(invitationCall, request);
}

export function previewInvitation(code: string): Promise<InvitingGroup> {
  return call(previewInvitationCall, { code });
}

export function acceptInvitation(code: string): Promise<void> {
  return call(acceptInvitationCall, { code });
}
