import type { Profile } from '@/domain/accounts/user';
import { profileSource } from '@/lib/api/people';

import { useAccount } from './useAccount';
import { useLiveDocument, type LiveDocument } from './useLiveDocument';

export function useOwnProfile(): LiveDocument<Profile> {
  return useLiveDocument(profileSource(useAccount().user.id));
}
