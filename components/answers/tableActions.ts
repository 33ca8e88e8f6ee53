import type { MenuAction } from '@/constants/ui';
import { dotted } from '@/domain/dotted';
import type { EventPost } from '@/domain/events/eventPost';
import { attempt } from '@/lib/failures';
import { i18n } from '@/lib/i18n';
import { shareTable } from '@/lib/shareFiles';

export const TABLE_FORMATS = [
  { format: 'csv', icon: 'grid-outline' },
  { format: 'html', icon: 'print-outline' },
] as const;

export function eventTableActions({ id: postId, event }: EventPost): MenuAction[] {
  const tables =
    event.shifts.length > 0 ? (['participants', 'helpers'] as const) : (['participants'] as const);
  return tables.flatMap((table) =>
    TABLE_FORMATS.map(({ format, icon }) => ({
      icon,
      label: dotted(i18n.t(`tables.${table}`), i18n.t(`tables.${format}`)),
      onPress: () => attempt(() => shareTable({ table, postId, format })),
    })),
  );
}
