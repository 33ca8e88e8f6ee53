import type { ReactElement, ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Loading } from '@/hooks/lists/useLiveList';
import { goBack } from '@/lib/navigation';
import { NoRows } from './NoRows';

interface Props {
  title: string;
  of: Loading;
  /** Shown once the document is known to be gone, such as what the person had written for it. */
  leftovers?: ReactNode;
}

/** A screen about one document, for as long as that document is not there. */
export function PendingScreen({ title, of, leftovers }: Props): ReactElement {
  return (
    <Screen title={title} onBack={goBack}>
      <ScrollBody>
        <NoRows of={of} />
        {(of.status === 'denied' || of.status === 'live') && leftovers}
      </ScrollBody>
    </Screen>
  );
}
