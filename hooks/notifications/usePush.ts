import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { dotted } from '@/domain/dotted';
import { onReturn } from '@/lib/device/foreground';
import { useNetwork } from '@/lib/device/network';
import { openLink } from '@/lib/navigation';
import { resumePush } from '@/lib/push';
import { services } from '@/lib/services';
import { useSession } from '@/lib/stores/session';
import { showToast } from '@/lib/stores/toast';

/** While someone is signed in: keeps their phone registered, and answers pushes and taps on them. */
export function usePush(): void {
  const online = useNetwork((network) => network.online);
  const sessionId = useSession(({ account }) => account?.sessionId);
  useEffect(() => {
    resumePush();
    // The permission may have changed in the phone's settings.
    return onReturn(resumePush);
  }, [online, sessionId]);

  const pathname = usePathname();
  useEffect(() => {
    const { device, push } = services();
    const stopTaps = device.notifications.onTap((link) => {
      if (link !== pathname) openLink(link);
    });
    const stopPushes = push?.onReceive(({ title, body, link }) => {
      if (link !== pathname) showToast(dotted(title, body.split('\n')[0]));
    });
    return () => {
      stopTaps();
      stopPushes?.();
    };
  }, [pathname]);
}
