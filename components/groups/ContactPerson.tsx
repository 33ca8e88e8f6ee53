import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageButton } from '@/components/chat/MessageButton';
import { ProfileRow } from '@/components/people/ProfileRow';
import { Card } from '@/components/ui/Card';

export function ContactPerson({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ProfileRow userId={userId} subtitle={t('groups.contact.title')} />
      <MessageButton userId={userId} />
    </Card>
  );
}
