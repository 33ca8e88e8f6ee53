import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';

/** What a group's editors find above its agenda. */
export function ImportLinks({ groupId }: { groupId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  if (!mayInGroup(user, groupId, 'postAsGroup')) return null;
  return (
    <Row wrap style={styles.links}>
      <Chip
        icon="download-outline"
        label={t('calendarImport.title')}
        onPress={() => router.navigate(`/group/${groupId}/import`)}
      />
      {!!user.groups[groupId]?.officialFor && (
        <Chip
          icon="trash-bin-outline"
          label={t('waste.title')}
          onPress={() => router.navigate(`/group/${groupId}/waste`)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { paddingVertical: spacing.xs },
});
