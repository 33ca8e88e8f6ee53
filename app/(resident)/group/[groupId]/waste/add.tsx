import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { WithGroup } from '@/components/groups/WithGroup';
import { AddDates } from '@/components/waste/AddDates';

export default function AddWasteDatesScreen(): ReactElement {
  const { zoneId, kind } = useLocalSearchParams<{ zoneId: string; kind?: string }>();
  return (
    <WithGroup needs="postAsGroup">
      {(group) => <AddDates groupId={group.id} zoneId={zoneId} kind={kind} />}
    </WithGroup>
  );
}
