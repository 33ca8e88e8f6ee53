import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import type { Watch } from '@/domain/accounts/user';
import { useIsWatching } from '@/hooks/market/useIsWatching';

export function WatchChip({ query = null, category = null }: Partial<Watch>): ReactElement {
  const { t } = useTranslation();
  const [isWatching, setWatching] = useIsWatching({ query, category });
  return (
    <Row wrap style={styles.row}>
      <Chip
        role="checkbox"
        icon="notifications-outline"
        label={t('watches.tellMe')}
        selected={isWatching}
        onPress={() => setWatching(!isWatching)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
