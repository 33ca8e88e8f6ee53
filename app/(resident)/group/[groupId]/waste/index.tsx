import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { WithGroup } from '@/components/groups/WithGroup';
import { ZoneList } from '@/components/waste/ZoneList';
import { groupLink } from '@/domain/groups/group';

export default function WasteZonesScreen(): ReactElement {
  return (
    <WithGroup needs="postAsGroup">
      {(group) =>
        group.officialFor ? (
          <ZoneList group={group} municipalityId={group.officialFor} />
        ) : (
          <Redirect href={groupLink(group.id)} />
        )
      }
    </WithGroup>
  );
}
