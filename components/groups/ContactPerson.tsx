import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NamelessRow } from '@/components/people/NamelessRow';
import { ProfileRow } from '@/components/people/ProfileRow';
import { Card } from '@/components/ui/Card';

/** Without an id, it stands for someone who has left. */
export function ContactPerson({ userId }: { userId: string | null }): ReactElement {
  const { t } = useTranslation();
  const subtitle = t('groups.contact.title');
  if (!userId) {
    return (
      <Card>
        <NamelessRow title={t('posts.formerMember')} subtitle={subtitle} />
      </Card>
    );
  }
  return (
    <Card>
      <ProfileRow userId={userId} subtitle={subtitle} fallback={t('guests.fromElsewhere')} />
    </Card>
  );
}
