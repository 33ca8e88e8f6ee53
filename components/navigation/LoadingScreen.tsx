import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useNetwork } from '@/lib/device/network';

/** Stands for a screen whose script has not reached the browser yet. It continues the page's frame. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  const hasSideBar = useIsWide();
  return (
    <View style={styles.column}>
      {!hasSideBar && (
        <Row>
          <Logo size={44} />
          <Text variant="title">{t('onboarding.appName')}</Text>
        </Row>
      )}
      {online ? (
        <Skeleton shape="card" count={3} />
      ) : (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('lists.offline')}
          hint={t('lists.failedHint')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column + 2 * spacing.md,
    gap: spacing.md,
    padding: spacing.md,
  },
});
