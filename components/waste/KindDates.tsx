import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RemoveButton } from '@/components/calendarImport/RemoveButton';
import { TextSheet } from '@/components/forms/TextSheet';
import { LongCard } from '@/components/lists/LongCard';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { dayOf } from '@/domain/time/days';
import { noteForm, WASTE_LIMITS, type KindOfZone } from '@/domain/waste/calls';
import { holidayOn } from '@/domain/waste/holidays';
import { comingPickups, noteOn, type Pickup } from '@/domain/waste/zone';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useNow } from '@/hooks/ui/useNow';
import { removeWasteKind, saveWasteKind, wasteZoneSource } from '@/lib/api/waste';
import { goBack } from '@/lib/navigation';
import { daysText } from './CollectionRow';
import { openKindScreen } from './kindScreens';
import { PickupSheet } from './PickupSheet';

/** A kind's note and its coming dates, each of which can be corrected. */
export function KindDates(target: KindOfZone): ReactElement {
  const { t } = useTranslation();
  const { groupId, zoneId, kind } = target;
  const today = dayOf(useNow());
  const { data: zone, ...loading } = useLiveDocument(wasteZoneSource(zoneId));
  const [edited, setEdited] = useState<Pickup | 'note' | null>(null);
  if (!zone) return <PendingScreen title={kind} of={loading} />;

  const pickups = comingPickups(zone.pickups, today).filter((pickup) => pickup.kind === kind);
  const note = noteOn(zone, [kind]);
  const close = (): void => setEdited(null);

  function renderPickup(pickup: Pickup): ReactElement {
    const holiday = holidayOn(pickup.day);
    return (
      <MenuRow
        key={pickup.day}
        icon={holiday ? 'flag-outline' : 'calendar-outline'}
        tone={holiday ? 'warm' : 'neutral'}
        label={daysText(pickup, today)}
        hint={holiday && t(`holidays.${holiday}`)}
        onPress={() => setEdited(pickup)}
      />
    );
  }

  return (
    <Screen
      title={kind}
      subtitle={zone.name}
      onBack={goBack}
      actions={
        <RemoveButton
          title={t('waste.removeKindQuestion', { kind })}
          message={t('waste.removeKindWarning')}
          confirmLabel={t('waste.removeKind', { kind })}
          onRemove={() => removeWasteKind({ groupId, zoneId }, kind)}
        />
      }
      footer={
        <Button
          icon="add"
          label={t('wasteDates.add')}
          onPress={() => openKindScreen('add', target)}
        />
      }
    >
      <ScrollBody>
        <MenuCard>
          <MenuRow
            icon="information-circle-outline"
            label={t('wasteDates.note')}
            hint={note || t('wasteDates.noteHint')}
            onPress={() => setEdited('note')}
          />
        </MenuCard>
        <SectionTitle>{t('calendarImport.comingDates', { count: pickups.length })}</SectionTitle>
        {pickups.length > 0 && <LongCard rows={pickups} renderRow={renderPickup} />}
      </ScrollBody>
      {edited === 'note' && (
        <TextSheet
          title={kind}
          label={t('wasteDates.note')}
          hint={t('wasteDates.noteHint')}
          limit={WASTE_LIMITS.note}
          schema={noteForm}
          value={note}
          onSave={(typed) => saveWasteKind({ ...target, note: typed })}
          onClose={close}
        />
      )}
      {edited && edited !== 'note' && (
        <PickupSheet target={target} pickup={edited} onClose={close} />
      )}
    </Screen>
  );
}
