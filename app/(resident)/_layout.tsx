import { useEffect, type ReactElement } from 'react';
import { PlainStack } from '@/components/navigation/PlainStack';
import { usePush } from '@/hooks/notifications/usePush';
import { openWaitingLink } from '@/lib/session/waitingLink';

export const unstable_settings = { anchor: '(tabs)' };

export default function ResidentLayout(): ReactElement {
  usePush();
  useEffect(openWaitingLink, []);
  return <PlainStack />;
}
