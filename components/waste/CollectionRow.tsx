import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { CollectionDay } from '@/domain/waste/zone';
import { formatDayHeading } from '@/lib/i18n/eventTimes';

import { lookOf } from './looks';

export function CollectionRow({
  day,
  lastDay,
  kinds,
  today,
}: CollectionDay & { today: number }): ReactElement {
  const days = lastDay ? [day, lastDay] : [day];
  return (
    <ListRow
      leading={<IconTile {...lookOf(kinds[0])} />}
      title={kinds.join(', ')}
      subtitle={days.map((one) => formatDayHeading(one, today)).join(' – ')}
    />
  );
}
