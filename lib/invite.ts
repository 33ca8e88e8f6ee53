import { showFailure } from '@/lib/failures';
import { services } from '@/lib/services';
import { downloadAddress } from '@/lib/settings';

/** Through the share sheet, so that the app never sees an address book. */
export function invite(invitation: string): void {
  const message = [invitation, downloadAddress()].filter(Boolean).join('\n');
  services().device.shareText(message).catch(showFailure);
}
