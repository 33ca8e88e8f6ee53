import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import type { PushPayload } from '@/domain/services';
import { onReturn } from '@/lib/device/foreground';
import { useNetwork } from '@/lib/device/network';
import { dotted } from '@/lib/i18n/dotted';
import { openLink } from '@/lib/navigation';
import { resumePush } from '@/lib/push';
import { services } from '@/lib/services';
import { showToast } from '@/lib/stores/toast';

/** While someone is signed in: keeps their phone registered, and answers pushes and taps on them. */
export function usePush(): void {
  const online = useNetwork((network) => network.online);
  useEffect(() => {
    resumePush();
    // The permission may have changed in the phone's settings.
    return onReturn(resumePush);
  }, [online]);

  const pathname = usePathname();
  const open = useEffectEvent((link: string) => {
    if (link !== pathname) openLink(link);
  });
  const mention = useEffectEvent(({ title, body, link }: PushPayload) => {
    if (link !== pathname) showToast(dotted(title, body));
  });
  useEffect(() => services().device.notifications.onTap((link) => open(link)), []);
  useEffect(() => services().push?.onReceive((payload) => mention(payload)), []);
}
