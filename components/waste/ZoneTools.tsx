import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { WasteZone } from '@/domain/waste/zone';
import { saveWasteZone } from '@/lib/api/waste';
import { newId } from '@/lib/ids';
import { openKindScreen } from './kindScreens';
import { ZoneNameSheet } from './ZoneNameSheet';

interface Props {
  groupId: string;
  zone: WasteZone;
  table: string;
  onTableChange: (table: string) => void;
  onPreview: () => void;
}

/** The ways to get dates without a file: by hand, from a pasted table, or as a zone's copy. */
export function ZoneTools({ groupId, zone, table, onTableChange, onPreview }: Props): ReactElement {
  const { t } = useTranslation();
  const [isPasting, setPasting] = useState(false);
  const [copyId, setCopyId] = useState<string | null>(null);

  function preview(): void {
    setPasting(false);
    onPreview();
  }

  return (
    <>
      <MenuCard>
        <MenuRow
          icon="add"
          label={t('wasteDates.add')}
          hint={t('wasteDates.addHint')}
          onPress={() => openKindScreen('add', { groupId, zoneId: zone.id })}
        />
        <MenuRow
          icon="grid-outline"
          tone="success"
          label={t('wasteDates.paste')}
          hint={t('wasteDates.pasteHint')}
          onPress={() => setPasting(true)}
        />
        {zone.pickups.length > 0 && (
          <MenuRow
            icon="copy-outline"
            tone="teal"
            label={t('wasteDates.copy')}
            hint={t('wasteDates.copyHint')}
            onPress={() => setCopyId(newId())}
          />
        )}
      </MenuCard>
      <Sheet visible={isPasting} title={t('wasteDates.paste')} onClose={() => setPasting(false)}>
        <TextField
          autoFocus
          multiline
          autoCorrect={false}
          label={t('wasteDates.table')}
          hint={t('wasteDates.tableHint')}
          value={table}
          onChangeText={onTableChange}
          style={styles.table}
        />
        <Button label={t('wasteDates.preview')} disabled={table.trim() === ''} onPress={preview} />
      </Sheet>
      {copyId && (
        <ZoneNameSheet
          title={t('wasteDates.copy')}
          value=""
          onSave={(name) => saveWasteZone({ groupId, zoneId: copyId }, name, zone.id)}
          onSaved={() => router.replace(`/group/${groupId}/waste/${copyId}`)}
          onClose={() => setCopyId(null)}
        />
      )}
    </>
  );
}

// A year of rows would push the button far out of sight.
const styles = StyleSheet.create({ table: { height: 200 } });
