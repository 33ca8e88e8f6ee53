import { FieldValue } from 'firebase-admin/firestore';
import { editorAudiences } from '@/domain/accounts/audiences';
import type { User } from '@/domain/accounts/user';
import type { MigrationStep } from '../step';

/** Gives a group's editors the audience by which they read its inbox. */
export const inboxReaders: MigrationStep = {
  name: 'inboxReaders',
  collections: {
    users(user: Pick<User, 'groups' | 'audiences'>, { tx, ref }) {
      const missing = editorAudiences(user).filter((key) => !user.audiences.includes(key));
      if (missing.length > 0) tx.update(ref, { audiences: FieldValue.arrayUnion(...missing) });
    },
  },
};
