import type { ProfileChanges } from '@/domain/accounts/profile';
import type { Profile } from '@/domain/accounts/user';
import type { Source } from '@/lib/sync/source';
import { request } from './call';
import { searchSource } from './searchSource';
import type { Filter } from './query';
import { documentSource, orderedBy, type ListDescription } from './sources';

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
    order: orderedBy('sortKey'),
  };
  return searchSource(everyone, search);
}

export function saveProfile(userId: string, changes: ProfileChanges): Promise<void> {
  return request(({ updateDoc, documentAt }) => updateDoc(documentAt('profiles', userId), changes));
}
