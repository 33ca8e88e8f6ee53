import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { groupLink } from '@/domain/groups/group';
import type { InvitingGroup } from '@/domain/groups/invitation';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { membershipSource } from '@/lib/api/groups';
import { acceptInvitation } from '@/lib/api/invitations';
import { askForNotifications } from '@/lib/push';
import { beginWithInvitation } from '@/lib/session/onboarding';

export interface FoundInvitation {
  code: string;
  group: InvitingGroup;
}

/** For someone who is signed in. Once they are in, or wait to be, it leads on to the group's page. */
export function AcceptButton({ code, group: { id } }: FoundInvitation): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: own } = useLiveDocument(membershipSource(id, user.id));
  const { run, busy } = useAction(() => acceptInvitation(code));
  const hasAccepted = id in user.groups || own?.state === 'requested';

  useEffect(() => {
    if (!hasAccepted) return;
    router.dismissTo(groupLink(id), { withAnchor: true });
    askForNotifications();
  }, [hasAccepted, id]);

  return <Button label={t('invitations.accept')} busy={busy || hasAccepted} onPress={run} />;
}

export function SignUpButtons({ code, group }: FoundInvitation): ReactElement {
  const { t } = useTranslation();
  const begin = (isNew: boolean): void =>
    beginWithInvitation({ code, groupName: group.name }, isNew);
  return (
    <>
      <Button label={t('invitations.accept')} onPress={() => begin(true)} />
      <Button variant="quiet" label={t('onboarding.signInAgain')} onPress={() => begin(false)} />
    </>
  );
}
