import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { isFrozen, type Group } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useLeaving } from '@/hooks/groups/useLeaving';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { changeMembership, membershipSource } from '@/lib/api/groups';
import { askForNotifications } from '@/lib/push';
import { showToast } from '@/lib/stores/toast';

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text role="status" variant="small" tone="quiet" centered>
      {text}
    </Text>
  );
}

/** Where someone who is no member stands, and what they can do about it. */
export function JoinBar({ group, quiet }: { group: Group; quiet?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: own } = useLiveDocument(membershipSource(group.id, user.id));
  const withdrawal = useAction(useLeaving(group).leave);
  const joining = useAction(async () => {
    await changeMembership({ groupId: group.id, action: 'join' });
    if (group.joinMode === 'open') showToast(t('groups.joining.welcome'), 'success');
    askForNotifications();
  });

  if (own?.state === 'removed') return <Note text={t('refusals.removedFromGroup')} />;
  if (own?.state === 'requested') {
    const withdraw = { label: t('groups.joining.withdraw'), onPress: withdrawal.run };
    return (
      <Banner
        tone="info"
        icon="hourglass-outline"
        title={t('groups.joining.waiting')}
        action={withdrawal.busy ? undefined : withdraw}
      />
    );
  }
  if (isFrozen(group)) return <Note text={t('refusals.groupFrozen')} />;
  return (
    <Button
      variant={quiet ? 'quiet' : 'primary'}
      icon="person-add-outline"
      label={t(`groups.joining.${group.joinMode}`)}
      busy={joining.busy}
      onPress={joining.run}
    />
  );
}
