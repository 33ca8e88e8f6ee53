import { dequal } from 'dequal';

import { ownGroupOf, type Group } from '@/domain/groups/group';

import type { Transaction } from '../core/transaction';
import { enqueue } from '../jobs/job';
import { authorGroupOf, restampAuthorGroup } from '../posts/authorGroup';
import { restampOwnGroups } from './ownGroups';

/** A group's name, kind and picture are repeated wherever showing them would cost a read. */
export function restampCopies(tx: Transaction, before: Group, group: Group): void {
  if (!dequal(authorGroupOf(group), authorGroupOf(before))) {
    enqueue(tx, restampAuthorGroup, { groupId: group.id });
  }
  if (!dequal(ownGroupOf(group, 'member'), ownGroupOf(before, 'member'))) {
    enqueue(tx, restampOwnGroups, { groupId: group.id });
  }
}
