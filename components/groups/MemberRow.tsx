import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from '@/components/people/PersonRow';
import type { Membership } from '@/domain/groups/membership';

interface Props {
  member: Membership;
  subtitle?: string;
  trailing?: ReactNode;
}

export function MemberRow({ member, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PersonRow
      {...row}
      userId={member.userId}
      name={member.authorName ?? t('posts.formerMember')}
      photoUrl={member.authorPhotoUrl}
    />
  );
}
