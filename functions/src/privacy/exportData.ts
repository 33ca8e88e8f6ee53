import { exportDataCall, type DataExport } from '@/domain/privacy/calls';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { users } from '../core/collections';
import { PERSONAL_DATA } from './personalData';

export async function gatherExport(userId: string): Promise<DataExport> {
  const user = (await users().doc(userId).get()).data();
  refuseUnless(user, 'notFound');
  const parts = Object.entries(PERSONAL_DATA).flatMap(([kind, { of, shown }]) =>
    shown
      ? [
          of(userId)
            .get()
            .then(({ docs }) => [kind, docs.map((doc) => shown(doc.data(), user))]),
        ]
      : [],
  );
  return Object.fromEntries(await Promise.all(parts));
}

export const exportData = residentCall(exportDataCall, (_, { user }) => gatherExport(user.id), {
  hourlyLimit: 10,
  whileSuspended: true,
});
