import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { CollectionDay } from '@/domain/waste/zone';
import { formatDayHeading } from '@/lib/i18n/eventTimes';

import { lookOf } from './looks';

export function daysText({ day, lastDay }: Omit<CollectionDay, 'kinds'>, today: number): string {
  return (lastDay ? [day, lastDay] : [day]).map((one) => formatDayHeading(one, today)).join(' – ');
}

export function CollectionRow({
  kinds,
  note,
  today,
  ...days
}: CollectionDay & { today: number }): ReactElement {
  return (
    <ListRow
      leading={<IconTile {...lookOf(kinds[0])} />}
      title={kinds.join(', ')}
      subtitle={[daysText(days, today), note].filter(Boolean).join('\n')}
    />
  );
}
