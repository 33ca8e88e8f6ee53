import { useEffect, type ReactElement } from 'react';
import { PlainStack } from '@/components/navigation/PlainStack';
import { UpdateScreen } from '@/components/navigation/UpdateScreen';
import { usePush } from '@/hooks/notifications/usePush';
import { openWaitingLink } from '@/lib/session/waitingLink';
import { useSession } from '@/lib/stores/session';

export const unstable_settings = { anchor: '(tabs)' };

export default function ResidentLayout(): ReactElement {
  const needsUpdate = useSession((session) => session.needsUpdate);
  return needsUpdate ? <UpdateScreen /> : <ResidentScreens />;
}

function ResidentScreens(): ReactElement {
  usePush();
  useEffect(openWaitingLink, []);
  return <PlainStack />;
}
