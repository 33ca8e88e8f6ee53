import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dotted } from '@/domain/dotted';
import { titleOfEntry, type AgendaEntry } from '@/domain/events/agenda';
import { useNow } from '@/hooks/ui/useNow';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { openPost } from '@/lib/navigation';

/** Stands above a list of events, and so ends with that list's title. */
export function OwnShifts({ shifts }: { shifts: AgendaEntry[] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (shifts.length === 0) return null;
  return (
    <Column gap="sm">
      <Column role="group" aria-label={t('shifts.own')} gap="sm">
        <SectionTitle>{t('shifts.own')}</SectionTitle>
        <MenuCard>
          {shifts.map((entry) => (
            <MenuRow
              key={entry.id}
              icon={entry.shift?.hours ? 'hand-left-outline' : 'basket-outline'}
              tone={entry.post.event.cancelled ? 'danger' : 'pink'}
              label={titleOfEntry(entry)}
              hint={dotted(
                entry.post.event.cancelled && t('events.cancelled'),
                entry.answer === 'waitlisted' && t('events.answers.waitlisted'),
                formatTimes(entry, now),
              )}
              onPress={() => openPost(entry.post.id)}
            />
          ))}
        </MenuCard>
      </Column>
      <SectionTitle>{t('tabs.events')}</SectionTitle>
    </Column>
  );
}
