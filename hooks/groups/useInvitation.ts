import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { JoinMode } from '@/domain/groups/group';
import type { InvitationRequest, SharedInvitation } from '@/domain/groups/invitation';
import { useAction, type ServerAction } from '@/hooks/actions/useAction';
import type { Loading } from '@/hooks/lists/useLiveList';
import { useRequest } from '@/hooks/lists/useRequest';
import { fetchInvitation } from '@/lib/api/invitations';

interface OwnInvitation {
  invitation: SharedInvitation | undefined;
  loading: Loading;
  setJoinMode: ServerAction<[JoinMode]>;
  replace: ServerAction<[]>;
}

/** A group's invitation as its admins manage it. Opening it makes one if there is none. */
export function useInvitation(groupId: string): OwnInvitation {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState<SharedInvitation>();
  const ask = useCallback(
    (change?: Omit<InvitationRequest, 'groupId'>) =>
      fetchInvitation({ ...change, groupId }).then(setInvitation),
    [groupId],
  );
  return {
    invitation,
    loading: useRequest(ask),
    setJoinMode: useAction((joinMode: JoinMode) => ask({ joinMode })),
    replace: useAction(() => ask({ rotate: true }), {
      title: t('invitations.replaceQuestion'),
      message: t('invitations.replaceWarning'),
      confirmLabel: t('invitations.replace'),
      destructive: true,
    }),
  };
}
