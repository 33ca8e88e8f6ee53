import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';

/** Stands for a person who is gone, or whose profile has not arrived yet. */
export function NamelessRow(row: Omit<ComponentProps<typeof ListRow>, 'leading'>): ReactElement {
  return (
    <ListRow {...row} leading={<IconTile round icon="person-outline" tone="neutral" size={44} />} />
  );
}
