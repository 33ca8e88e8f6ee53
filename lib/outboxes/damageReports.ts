import { create } from 'zustand';
import { damageText, type DamageForm } from '@/domain/chat/enquiry';
import { sendMessage } from '@/lib/api/chat';
import { openDamageReport } from '@/lib/api/inbox';
import { currentAccount } from '@/lib/stores/session';
import type { Draft } from '@/lib/sync/draft';
import { Outbox } from '@/lib/sync/outbox';

export interface DamageReport extends DamageForm {
  groupId: string;
}

/** By draft id, the threads of the reports that have arrived since the app started. */
export const useArrivedReports = create<Record<string, string>>(() => ({}));

async function send({ id, content }: Draft<DamageReport>, pictureUrls: string[]): Promise<void> {
  const [imageUrl = null] = pictureUrls;
  const threadId = await openDamageReport(id, content.groupId);
  await sendMessage({ id, threadId, text: damageText(content), imageUrl }, currentAccount().user);
  useArrivedReports.setState({ [id]: threadId });
}

export const damageOutbox = new Outbox<DamageReport>('damageReports', send);
