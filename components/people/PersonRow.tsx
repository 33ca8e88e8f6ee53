import type { ReactElement, ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { photoOf } from '@/lib/media';
import { openProfile } from '@/lib/navigation';

interface Props {
  userId: string;
  name: string;
  photoUrl?: string | null;
  subtitle?: string;
  trailing?: ReactNode;
  /** Opens the person's profile unless given. */
  onPress?: () => void;
}

export function PersonRow({ userId, name, photoUrl = null, ...row }: Props): ReactElement {
  return (
    <ListRow
      {...row}
      leading={<Avatar name={name} uri={photoOf({ id: userId, photoUrl })} size={44} />}
      title={name}
      onPress={row.onPress ?? (() => openProfile(userId))}
    />
  );
}
