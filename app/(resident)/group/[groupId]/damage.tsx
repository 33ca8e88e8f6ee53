import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { WithGroup } from '@/components/groups/WithGroup';
import { DamageScreen } from '@/components/inbox/DamageScreen';
import { groupLink } from '@/domain/groups/group';

export default function ReportDamageScreen(): ReactElement {
  return (
    <WithGroup>
      {(group) =>
        group.officialFor ? <DamageScreen group={group} /> : <Redirect href={groupLink(group.id)} />
      }
    </WithGroup>
  );
}
