import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Group } from '@/domain/groups/group';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { saveWasteZone, wasteZonesSource } from '@/lib/api/waste';
import { newId } from '@/lib/ids';
import { goBack } from '@/lib/navigation';
import { reachOf } from './reach';
import { ZoneNameSheet } from './ZoneNameSheet';

/** The zones of the municipality for which the group is official. */
export function ZoneList({
  group,
  municipalityId,
}: {
  group: Group;
  municipalityId: string;
}): ReactElement {
  const { t } = useTranslation();
  const zones = useLiveList(wasteZonesSource(group.regionId, municipalityId));
  const [newZoneId, setNewZoneId] = useState<string | null>(null);
  const open = (zoneId: string): void => router.navigate(`/group/${group.id}/waste/${zoneId}`);

  return (
    <Screen
      title={t('waste.title')}
      subtitle={group.name}
      onBack={goBack}
      footer={
        <Button icon="add" label={t('waste.addZone')} onPress={() => setNewZoneId(newId())} />
      }
    >
      <LiveRows
        list={zones}
        header={
          <Text variant="small" tone="quiet" style={styles.note}>
            {t('pages.week.wasteIsPublic')}
          </Text>
        }
        empty={{ icon: 'map-outline', title: t('waste.noZones'), hint: t('waste.noZonesHint') }}
        renderRow={(zone) => (
          <MenuCard>
            <MenuRow
              icon="map-outline"
              tone="teal"
              label={zone.name}
              hint={reachOf(zone)}
              onPress={() => open(zone.id)}
            />
          </MenuCard>
        )}
      />
      {newZoneId && (
        <ZoneNameSheet
          title={t('waste.addZone')}
          value=""
          onSave={(name) => saveWasteZone({ groupId: group.id, zoneId: newZoneId }, name)}
          onSaved={() => open(newZoneId)}
          onClose={() => setNewZoneId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: spacing.sm } });
