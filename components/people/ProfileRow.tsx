import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { fullName } from '@/domain/accounts/user';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { profileSource } from '@/lib/api/people';
import { NamelessRow } from './NamelessRow';
import { PersonRow } from './PersonRow';

interface Props extends Omit<ComponentProps<typeof PersonRow>, 'name' | 'photoUrl'> {
  /** Stands for the name when the profile is gone or closed to the reader. */
  fallback: string;
}

/** The row of a person of whom only the id is known. It costs one read. */
export function ProfileRow({ userId, fallback, ...row }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: profile, known } = useLiveDocument(profileSource(userId));
  if (profile) {
    return (
      <PersonRow {...row} userId={userId} name={fullName(profile)} photoUrl={profile.photoUrl} />
    );
  }
  return <NamelessRow {...row} title={known ? fallback : t('kit.loading')} />;
}
