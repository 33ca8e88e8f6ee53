import { exportDataCall, type DataExport } from '@/domain/rights/calls';

import { residentCall } from '../core/callable';
import { HOLDINGS } from './holdings';

export async function gatherExport(userId: string): Promise<DataExport> {
  const parts = Object.entries(HOLDINGS).map(async ([kind, holding]) => {
    const { docs } = await holding.of(userId).get();
    return [kind, docs.map((doc) => holding.shown(doc.data(), userId))] as const;
  });
  return Object.fromEntries(await Promise.all(parts));
}

export const exportData = residentCall(exportDataCall, (_, { user }) => gatherExport(user.id), {
  hourlyLimit: 10,
  whileSuspended: true,
});
