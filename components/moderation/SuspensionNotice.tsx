import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/hooks/account/useAccount';
import { HiddenNotice } from './HiddenNotice';

export function SuspensionNotice(): ReactElement | null {
  const { user } = useAccount();
  if (!user.suspended) return null;
  return (
    <View style={styles.notice}>
      <HiddenNotice targetType="user" targetId={user.id} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
