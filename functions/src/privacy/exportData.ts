import { exportDataCall, type DataExport } from '@/domain/privacy/calls';
import { residentCall } from '../core/callable';
import { PERSONAL_DATA } from './personalData';

export async function gatherExport(userId: string): Promise<DataExport> {
  const parts = Object.entries(PERSONAL_DATA).flatMap(([kind, { of, shown }]) =>
    shown
      ? [
          of(userId)
            .get()
            .then(({ docs }) => [kind, docs.map((doc) => shown(doc.data(), userId))]),
        ]
      : [],
  );
  return Object.fromEntries(await Promise.all(parts));
}

export const exportData = residentCall(exportDataCall, (_, { user }) => gatherExport(user.id), {
  hourlyLimit: 10,
  whileSuspended: true,
});
