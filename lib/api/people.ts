import { updateDoc } from 'firebase/firestore';

import type { Profile } from '@/domain/accounts/user';
import type { ProfileChanges } from '@/domain/people/profile';
import { prefixesToFind } from '@/domain/search/words';
import type { Source } from '@/lib/sync/source';

import { answerTo } from './call';
import {
  documentAt,
  documentSource,
  listSource,
  type Filter,
  type ListDescription,
} from './sources';

export function profileSource(userId: string): Source<Profile> {
  return documentSource<Profile>('profiles', userId);
}

/** The listed residents by last name. A search narrows them by its longest word only. */
export function neighboursSource(municipalityId: string, search: string): Source<Profile> {
  const listed: Filter[] = [
    ['municipalityId', '==', municipalityId],
    ['directoryOptOut', '==', false],
  ];
  const everyone: ListDescription<Profile> = {
    collection: 'profiles',
    filters: listed,
    order: { field: 'sortKey', direction: 'asc', of: (profile) => profile.sortKey },
  };
  const prefixes = prefixesToFind(search);
  if (prefixes.length === 0) return listSource(everyone);

  return listSource({
    ...everyone,
    filters: [...listed, ['searchPrefixes', 'array-contains-any', prefixes]],
    // All searches share one cache, or typing would push the other lists off the disk.
    cache: {
      name: `neighbour search ${municipalityId}`,
      keeps: (profile) => prefixes.some((prefix) => profile.searchPrefixes.includes(prefix)),
    },
  });
}

export function saveProfile(userId: string, changes: ProfileChanges): Promise<void> {
  return answerTo(updateDoc(documentAt('profiles', userId), changes));
}
