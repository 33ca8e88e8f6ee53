import type { ReactElement } from 'react';

import { PlainStack } from '@/components/navigation/PlainStack';
import { usePush } from '@/hooks/usePush';

export const unstable_settings = { anchor: '(tabs)' };

export default function ResidentLayout(): ReactElement {
  usePush();
  return <PlainStack />;
}
