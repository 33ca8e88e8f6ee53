import type { ReactElement, ReactNode } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import { dotted } from '@/domain/dotted';
import type { Membership } from '@/domain/groups/membership';
import { guestLabel, nameOf } from '@/lib/i18n/names';

interface Props {
  member: Membership;
  subtitle?: string;
  trailing?: ReactNode;
}

export function MemberRow({ member, subtitle, ...row }: Props): ReactElement {
  return (
    <PersonRow
      {...row}
      userId={member.userId}
      name={nameOf(member)}
      subtitle={dotted(subtitle, guestLabel(member)) || undefined}
      photoUrl={member.authorPhotoUrl}
    />
  );
}
