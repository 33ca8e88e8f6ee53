import { downloadAddress } from '@/lib/settings';
import { share } from '@/lib/share';

export function invite(invitation: string): void {
  const message = [invitation, downloadAddress()].filter(Boolean).join('\n');
  share(message);
}
