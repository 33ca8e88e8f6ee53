import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fullName } from '@/domain/accounts/user';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { profileSource } from '@/lib/api/people';
import { NamelessRow } from './NamelessRow';
import { PersonRow } from './PersonRow';

type Props = Omit<ComponentProps<typeof PersonRow>, 'name' | 'photoUrl'>;

/** The row of a person of whom only the id is known. It costs one read. */
export function ProfileRow({ userId, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: profile, known } = useLiveDocument(profileSource(userId));
  if (profile) {
    return (
      <PersonRow {...row} userId={userId} name={fullName(profile)} photoUrl={profile.photoUrl} />
    );
  }
  return <NamelessRow {...row} title={t(known ? 'posts.formerMember' : 'kit.loading')} />;
}
