import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Loading } from '@/hooks/lists/useLiveList';
import { goBack } from '@/lib/navigation';
import { NoRows } from './NoRows';

/** A screen about one document, for as long as that document is not there. */
export function PendingScreen({ title, of }: { title: string; of: Loading }): ReactElement {
  return (
    <Screen title={title} onBack={goBack}>
      <ScrollBody>
        <NoRows of={of} />
      </ScrollBody>
    </Screen>
  );
}
