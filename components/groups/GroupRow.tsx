import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { dotted } from '@/domain/dotted';
import { groupLink, type Group } from '@/domain/groups/group';
import { trustedMediaUrl } from '@/lib/media';

import { GROUP_LOOKS } from './looks';

const PICTURE_SIZE = 52;

export const GroupRow = memo(function GroupRow({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const picture = trustedMediaUrl(group.portraitImageUrl);
  return (
    <ListRow
      leading={
        picture ? (
          <Avatar name={group.name} uri={picture} size={PICTURE_SIZE} />
        ) : (
          <IconTile round {...GROUP_LOOKS[group.kind]} size={PICTURE_SIZE} />
        )
      }
      title={group.name}
      subtitle={dotted(
        t(group.officialFor ? 'official.seal' : `groups.kinds.${group.kind}`),
        group.municipalityName,
        t('groups.memberCount', { count: group.memberCount }),
      )}
      onPress={() => router.navigate(groupLink(group.id))}
    />
  );
});
