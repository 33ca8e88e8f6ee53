import type { User } from '@/domain/accounts/user';
import { sortKey } from '@/domain/words';
import { users } from '../core/collections';
import type { Transaction } from '../core/transaction';

/** Their user documents, since only those say who is in their care. */
export async function readMembers(tx: Transaction, audiences: string[]): Promise<User[]> {
  if (audiences.length === 0) return [];
  const docs = await tx.query(users().where('audiences', 'array-contains-any', audiences));
  return docs.map((doc) => doc.data());
}

export function sortedByName(people: User[]): User[] {
  return people
    .map((person) => ({ person, key: sortKey(`${person.lastName} ${person.firstName}`) }))
    .sort((one, other) => one.key.localeCompare(other.key))
    .map(({ person }) => person);
}
