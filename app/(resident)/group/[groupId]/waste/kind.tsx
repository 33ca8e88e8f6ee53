import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithGroup } from '@/components/groups/WithGroup';
import { KindDates } from '@/components/waste/KindDates';

export default function WasteKindScreen(): ReactElement {
  const { zoneId, kind } = useLocalSearchParams<{ zoneId: string; kind: string }>();
  return (
    <WithGroup needs="postAsGroup">
      {(group) => <KindDates groupId={group.id} zoneId={zoneId} kind={kind} />}
    </WithGroup>
  );
}
