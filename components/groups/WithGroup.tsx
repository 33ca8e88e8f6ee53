import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { groupLink, type Group } from '@/domain/groups/group';
import { mayInGroup, type Permission } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { groupSource } from '@/lib/api/groups';

interface Props {
  /** Whoever lacks this permission, or loses it, is led to the group's page. */
  needs?: Permission;
  children: (group: Group) => ReactElement;
}

/** Loads the group that the route names. */
export function WithGroup({ needs, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { data: group, ...loading } = useLiveDocument(groupSource(groupId));
  if (!group) return <PendingScreen title={t('groups.group')} of={loading} />;
  if (needs && !mayInGroup(user, group.id, needs)) return <Redirect href={groupLink(group.id)} />;
  return children(group);
}
