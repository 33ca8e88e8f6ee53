import { Timestamp } from 'firebase-admin/firestore';
import { FIRST_SESSION } from '@/domain/accounts/sessions';
import { PUSH_TOKEN_LIFETIME } from '../../notifications/pushTokens';
import { numberOf } from '../../people/phoneNumbers';
import type { MigrationStep } from '../step';

interface OldUser {
  createdAt: number;
  movedAt?: number;
  deletedAt: number | null;
  sessions?: unknown;
}

/** All devices that are signed in share the first session, until each has asked for its own. */
export const sessions: MigrationStep = {
  name: 'sessions',
  collections: {
    async users(user: OldUser, { tx, ref }) {
      if (user.sessions || user.deletedAt) return;
      const [number] = await tx.query(numberOf(ref.id));
      // Version 1 did not note use. Taking an account for idle only costs its owner two questions.
      const activeAt = user.movedAt ?? user.createdAt;
      tx.update(ref, {
        phone: number?.data().phone ?? null,
        sessions: { [FIRST_SESSION]: { device: null, signedInAt: user.createdAt, activeAt } },
        activeAt,
      });
    },
    pushTokens({ sessionId }: { sessionId?: string }, { tx, ref, now }) {
      if (sessionId) return;
      const expiresAt = Timestamp.fromMillis(now + PUSH_TOKEN_LIFETIME);
      tx.update(ref, { sessionId: FIRST_SESSION, expiresAt });
    },
  },
};
