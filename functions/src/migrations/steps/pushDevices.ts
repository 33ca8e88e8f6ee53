import { MAX_SESSIONS } from '@/domain/accounts/sessions';
import { pushTokens } from '../../notifications/pushTokens';
import type { MigrationStep } from '../step';

/** Copies each person's push tokens into their user document. */
export const pushDevices: MigrationStep = {
  name: 'pushDevices',
  collections: {
    async users(user: { phoneVerified: boolean; pushDevices?: object[] }, { tx, ref }) {
      if (!user.phoneVerified || user.pushDevices) return;
      const copies = (await tx.query(pushTokens().where('userId', '==', ref.id)))
        .map((doc) => {
          const { token, platform, sessionId, expiresAt } = doc.data();
          return { token, platform, sessionId, expiresAt: expiresAt.toMillis() };
        })
        .sort((one, other) => one.expiresAt - other.expiresAt);
      if (copies.length > 0) tx.update(ref, { pushDevices: copies.slice(-MAX_SESSIONS) });
    },
  },
};
