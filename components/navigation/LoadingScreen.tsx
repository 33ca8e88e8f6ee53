import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { SECOND } from '@/domain/durations';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useNow } from '@/hooks/ui/useNow';
import { useNetwork } from '@/lib/device/network';
import { goBack } from '@/lib/navigation';

const OVERDUE_AFTER = 8 * SECOND;

/** Stands for a screen whose script has not reached the browser yet. It continues the page's frame. */
export function LoadingScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useNetwork((network) => network.online);
  const hasSideBar = useIsWide();
  const [dueAt] = useState(() => Date.now() + OVERDUE_AFTER);
  const isOverdue = useNow(dueAt) >= dueAt;

  if (isOverdue || !online) {
    return (
      <Screen title={t('onboarding.appName')} onBack={goBack}>
        <EmptyState
          icon="cloud-offline-outline"
          title={t(online ? 'lists.overdue' : 'lists.offline')}
          hint={t('lists.failedHint')}
        />
      </Screen>
    );
  }
  return (
    <View role="main" style={styles.column}>
      {!hasSideBar && (
        <Row>
          <Logo size={44} />
          <Text variant="title">{t('onboarding.appName')}</Text>
        </Row>
      )}
      <Skeleton shape="card" count={3} />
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
