import { exportDataCall, type DataExport } from '@/domain/privacy/calls';
import { refuseUnless } from '@/domain/refusal';
import { residentCall } from '../core/callable';
import { users } from '../core/collections';
import { PERSONAL_DATA } from './personalData';

export async function gatherExport(userId: string): Promise<DataExport> {
  const user = (await users().doc(userId).get()).data();
  refuseUnless(user, 'notFound');
  const shownKinds = Object.entries(PERSONAL_DATA).filter(([, { shown }]) => shown);
  const parts = shownKinds.map(async ([kind, { of, shown }]) => {
    const { docs } = await of(userId).get();
    const entries = await Promise.all(docs.map((doc) => shown?.(doc.data(), user)));
    return [kind, entries.filter((entry) => entry !== undefined)];
  });
  return Object.fromEntries(await Promise.all(parts));
}

export const exportData = residentCall(exportDataCall, (_, { user }) => gatherExport(user.id), {
  hourlyLimit: 10,
  whileSuspended: true,
});
