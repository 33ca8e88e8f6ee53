import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnlistedPostsRow } from '@/components/schedule/UnlistedPostsRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { inboxLink } from '@/domain/chat/enquiry';
import type { Group } from '@/domain/groups/group';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { inboxSource } from '@/lib/api/inbox';

interface Props {
  group: Pick<Group, 'id' | 'officialFor'>;
  /** Says whose inbox it is, away from the group's page. */
  hint?: string;
}

/** The group's inbox, whose badge counts the open enquiries, and an official group's figures. */
export function EditorMenu({ group, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useLiveList(inboxSource(group.id, 'open'));
  return (
    <MenuCard>
      <MenuRow
        icon="file-tray-outline"
        tone="info"
        label={t('inbox.title')}
        hint={hint}
        badge={open.rows.length}
        onPress={() => router.navigate(inboxLink(group.id))}
      />
      <UnlistedPostsRow groupId={group.id} />
      {group.officialFor !== null && (
        <MenuRow
          icon="stats-chart-outline"
          tone="teal"
          label={t('municipality.figures.title')}
          onPress={() => router.navigate(`/group/${group.id}/figures`)}
        />
      )}
    </MenuCard>
  );
}
