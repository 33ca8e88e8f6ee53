import type { User } from '@/domain/accounts/user';
import { sortKey } from '@/domain/words';

export function sortedByName(people: User[]): User[] {
  return people
    .map((person) => ({ person, key: sortKey(`${person.lastName} ${person.firstName}`) }))
    .sort((one, other) => one.key.localeCompare(other.key))
    .map(({ person }) => person);
}
