import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportScreen } from '@/components/calendarImport/ImportScreen';
import { RemoveButton } from '@/components/calendarImport/RemoveButton';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { IconButton } from '@/components/ui/IconButton';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Text } from '@/components/ui/Text';
import type { ZoneOfGroup } from '@/domain/waste/calls';
import { useFileImport } from '@/hooks/forms/useFileImport';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { deleteWasteZone, importWasteDays, saveWasteZone, wasteZoneSource } from '@/lib/api/waste';
import { ZoneDatesSheet } from './CollectionDays';
import { reachOf } from './reach';
import { ZoneKinds } from './ZoneKinds';
import { ZoneNameSheet } from './ZoneNameSheet';
import { ZoneTools } from './ZoneTools';

export function ZoneImport({ groupId, zoneId }: ZoneOfGroup): ReactElement {
  const { t } = useTranslation();
  const target = { groupId, zoneId };
  const { data: zone, ...loading } = useLiveDocument(wasteZoneSource(zoneId));
  const fileImport = useFileImport((...files) => importWasteDays(target, files, { dryRun: true }), {
    multiple: true,
    withTables: true,
  });
  // Kept here, so that a table can be corrected after a refusal or a preview.
  const [table, setTable] = useState('');
  const [isRenaming, setRenaming] = useState(false);
  const [isChecking, setChecking] = useState(false);
  if (!zone) return <PendingScreen title={t('waste.title')} of={loading} />;

  return (
    <ImportScreen
      of={fileImport}
      title={zone.name}
      subtitle={t('waste.title')}
      intro={
        <>
          {zone.pickups.length > 0 && (
            <MenuCard>
              <MenuRow
                icon="calendar-number-outline"
                label={t('waste.showDates')}
                hint={reachOf(zone)}
                onPress={() => setChecking(true)}
              />
            </MenuCard>
          )}
          <ZoneKinds groupId={groupId} zone={zone} />
          <Text tone="quiet">{t('waste.importHint')}</Text>
          <ZoneTools
            groupId={groupId}
            zone={zone}
            table={table}
            onTableChange={setTable}
            onPreview={() => fileImport.take([{ name: t('wasteDates.table'), text: table }])}
          />
        </>
      }
      onImport={(_, ...files) => importWasteDays(target, files, { dryRun: false })}
      actions={
        <>
          <IconButton
            icon="create-outline"
            label={t('waste.rename')}
            onPress={() => setRenaming(true)}
          />
          <RemoveButton
            title={t('waste.deleteQuestion')}
            message={t('waste.deleteWarning')}
            confirmLabel={t('waste.delete')}
            onRemove={() => deleteWasteZone(target)}
          />
          {isChecking && <ZoneDatesSheet zone={zone} onClose={() => setChecking(false)} />}
          {isRenaming && (
            <ZoneNameSheet
              title={t('waste.rename')}
              value={zone.name}
              onSave={(name) => saveWasteZone(target, name)}
              onClose={() => setRenaming(false)}
            />
          )}
        </>
      }
    />
  );
}
