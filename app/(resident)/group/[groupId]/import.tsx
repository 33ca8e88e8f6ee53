import type { ReactElement } from 'react';

import { AgendaImport } from '@/components/calendarImport/AgendaImport';
import { WithGroup } from '@/components/groups/WithGroup';

export default function CalendarImportScreen(): ReactElement {
  return <WithGroup needs="postAsGroup">{(group) => <AgendaImport group={group} />}</WithGroup>;
}
