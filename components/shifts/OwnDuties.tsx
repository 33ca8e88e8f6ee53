import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dotted } from '@/domain/dotted';
import type { Duty } from '@/domain/events/duties';
import { useNow } from '@/hooks/ui/useNow';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { openPost } from '@/lib/navigation';

export function OwnDuties({ duties }: { duties: Duty[] }): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  if (duties.length === 0) return null;
  return (
    <Column role="group" aria-label={t('shifts.own')} gap="sm">
      <SectionTitle>{t('shifts.own')}</SectionTitle>
      <MenuCard>
        {duties.map(({ id, post, shift, ...times }) => (
          <MenuRow
            key={id}
            icon={shift.hours ? 'hand-left-outline' : 'basket-outline'}
            tone={post.event.cancelled ? 'danger' : 'pink'}
            label={dotted(shift.label, post.title)}
            hint={dotted(post.event.cancelled && t('events.cancelled'), formatTimes(times, now))}
            onPress={() => openPost(post.id)}
          />
        ))}
      </MenuCard>
    </Column>
  );
}
