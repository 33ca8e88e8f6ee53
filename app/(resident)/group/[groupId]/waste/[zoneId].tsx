import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { WithGroup } from '@/components/groups/WithGroup';
import { ZoneImport } from '@/components/waste/ZoneImport';

export default function WasteZoneScreen(): ReactElement {
  const { zoneId } = useLocalSearchParams<{ zoneId: string }>();
  return (
    <WithGroup needs="postAsGroup">
      {(group) => <ZoneImport groupId={group.id} zoneId={zoneId} />}
    </WithGroup>
  );
}
