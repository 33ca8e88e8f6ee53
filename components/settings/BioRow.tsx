import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextSheet } from '@/components/forms/TextSheet';
import { MenuRow } from '@/components/ui/MenuRow';
import { bioForm, MAX_BIO_LENGTH } from '@/domain/accounts/profile';
import type { Profile } from '@/domain/accounts/user';
import { saveProfile } from '@/lib/api/people';
import { attemptIfSure } from '@/lib/failures';

export function BioRow({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon="create-outline"
        label={t('settings.bio.label')}
        hint={t('settings.bio.prompt')}
        onPress={() => setEditing(true)}
      />
      {isEditing && (
        <TextSheet
          multiline
          title={t('settings.bio.label')}
          label={t('settings.bio.prompt')}
          hint={t('settings.bio.readers')}
          limit={MAX_BIO_LENGTH}
          schema={bioForm}
          value={profile.bio}
          onSave={(bio) => saveProfile(profile.id, { bio })}
          onClose={() => setEditing(false)}
        />
      )}
    </>
  );
}

export function RemoveBioRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const label = t('settings.bio.remove');
  const question = {
    title: t('settings.bio.removeQuestion'),
    message: t('comments.deleteWarning'),
    confirmLabel: label,
    destructive: true,
  };
  return (
    <MenuRow
      icon="trash-outline"
      tone="danger"
      label={label}
      chevron={false}
      onPress={() => attemptIfSure(question, () => saveProfile(userId, { bio: '' }))}
    />
  );
}
