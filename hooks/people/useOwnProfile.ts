import type { Profile } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument, type LiveDocument } from '@/hooks/lists/useLiveDocument';
import { profileSource } from '@/lib/api/people';

export function useOwnProfile(): LiveDocument<Profile> {
  return useLiveDocument(profileSource(useAccount().user.id));
}
