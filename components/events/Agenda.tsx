import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AwayChip } from '@/components/answers/AwayChip';
import { OwnShifts } from '@/components/shifts/OwnShifts';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useOwnShifts } from '@/hooks/events/useOwnShifts';
import { useNow } from '@/hooks/ui/useNow';
import { agendaSource } from '@/lib/api/events';
import { shareCalendar } from '@/lib/shareFiles';
import { UpcomingEvents } from './UpcomingEvents';

export function Agenda({ onBrowse }: { onBrowse: () => void }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const sharing = useAction(shareCalendar);
  const shifts = useOwnShifts(useNow());
  return (
    <>
      <ChipRow>
        <Chip
          icon="share-outline"
          label={t('calendars.export')}
          disabled={sharing.busy}
          onPress={sharing.run}
        />
        <AwayChip />
        <Chip
          icon="sync-outline"
          label={t('calendars.subscribe')}
          onPress={() => router.navigate('/settings/calendar')}
        />
      </ChipRow>
      <UpcomingEvents
        sourceAt={(now) => agendaSource(user, now)}
        header={<OwnShifts shifts={shifts} />}
        empty={{
          icon: 'bookmark-outline',
          title: t(shifts.length > 0 ? 'shifts.nothingElse' : 'events.empty.agenda'),
          hint: t('events.agendaHint'),
          action: { label: t('events.browse'), onPress: onBrowse },
        }}
      />
    </>
  );
}
