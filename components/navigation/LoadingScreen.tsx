import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton } from '@/components/ui/Skeleton';
import { sizes, spacing } from '@/constants/theme';
import { useNetwork } from '@/lib/device/network';

/** Stands for a screen whose script has not reached the browser yet. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  return (
    <View style={styles.column}>
      {online ? (
        <Skeleton shape="card" count={2} />
      ) : (
        <EmptyState icon="cloud-offline-outline" title={t('refusals.offline')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: spacing.md,
    paddingTop: 2 * spacing.xxl,
  },
});
