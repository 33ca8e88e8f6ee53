import type { ReactElement, ReactNode } from 'react';

import { PersonRow } from '@/components/people/PersonRow';
import type { Membership } from '@/domain/groups/membership';
import { nameOf } from '@/lib/i18n/names';

interface Props {
  member: Membership;
  subtitle?: string;
  trailing?: ReactNode;
}

export function MemberRow({ member, ...row }: Props): ReactElement {
  return (
    <PersonRow
      {...row}
      userId={member.userId}
      name={nameOf(member)}
      photoUrl={member.authorPhotoUrl}
    />
  );
}
