import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';

export function LostNumberNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { user } = useAccount();
  // A suspended account cannot change its number.
  if (user.phone !== null || user.suspended) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="warm"
        icon="call-outline"
        title={t('account.number.lost')}
        action={{
          label: t('account.number.give'),
          onPress: () => router.navigate('/settings/number'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
