import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { GROUP_LIMITS } from '@/domain/groups/group';
import type { Membership } from '@/domain/groups/membership';
import { useAction } from '@/hooks/actions/useAction';
import { approveRequests } from '@/lib/api/groups';

interface Props {
  groupId: string;
  requests: Membership[];
}

/** It approves those who were listed at the tap, and nobody who asks while the question is open. */
export function ApproveAllButton({ groupId, requests }: Props): ReactElement | null {
  const { t } = useTranslation();
  const userIds = requests.slice(0, GROUP_LIMITS.approvalsAtOnce).map(({ userId }) => userId);
  const label = t('invitations.approveAll', { people: userIds.length });
  const { run, busy } = useAction(approveRequests, {
    title: t('invitations.approveAllQuestion'),
    message: t('invitations.approveAllWarning'),
    confirmLabel: t('groupAdmin.decisions.approve'),
  });
  if (userIds.length < 2) return null;
  return (
    <View style={styles.button}>
      <Button
        icon="checkmark-done"
        label={label}
        busy={busy}
        onPress={() => run(groupId, userIds)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ button: { paddingVertical: spacing.sm } });
