import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { WeekRow } from '@/components/website/WeekRow';
import { inboxLink } from '@/domain/chat/enquiry';
import type { Group } from '@/domain/groups/group';
import { UNLISTED_PHASES } from '@/domain/postBase/schedule';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { inboxSource } from '@/lib/api/inbox';
import { unlistedPostsSource } from '@/lib/api/schedule';

interface Props {
  group: Pick<Group, 'id' | 'officialFor'>;
  /** Says whose inbox it is, away from the group's page. */
  hint?: string;
}

/** The group's inbox, whose badge counts the open enquiries, its scheduled posts, and an official group's figures. */
export function EditorMenu({ group, hint }: Props): ReactElement {
  const { t } = useTranslation();
  const open = useLiveList(inboxSource(group.id, 'open'));
  const unlisted = useLiveList(unlistedPostsSource(group.id, UNLISTED_PHASES, 1));
  // Whoever lives there has the week's page on the Village tab.
  const livesElsewhere = useAccount().user.homeMunicipalityId !== group.officialFor;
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
      {unlisted.rows.length > 0 && (
        <MenuRow
          icon="time-outline"
          tone="warm"
          label={t('schedule.title')}
          onPress={() => router.navigate(`/group/${group.id}/scheduled`)}
        />
      )}
      {group.officialFor !== null && (
        <MenuRow
          icon="stats-chart-outline"
          tone="teal"
          label={t('municipality.figures.title')}
          onPress={() => router.navigate(`/group/${group.id}/figures`)}
        />
      )}
      {group.officialFor !== null && livesElsewhere && (
        <WeekRow municipalityId={group.officialFor} />
      )}
    </MenuCard>
  );
}
