import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import { bioForm, MAX_BIO_LENGTH } from '@/domain/accounts/profile';
import type { Profile } from '@/domain/accounts/user';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { saveProfile } from '@/lib/api/people';
import { mayDiscardChanges } from '@/lib/stores/dialog';

function BioSheet({ profile, onClose }: { profile: Profile; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, submit, busy } = useServerForm(bioForm, { bio: profile.bio }, (changes) =>
    saveProfile(profile.id, changes).then(onClose),
  );
  const { isDirty } = useFormState({ control });

  async function leave(): Promise<void> {
    if (!isDirty || (await mayDiscardChanges())) onClose();
  }

  return (
    <Sheet visible title={t('settings.bio.label')} onClose={leave}>
      <FormText
        multiline
        autoFocus
        control={control}
        name="bio"
        limit={MAX_BIO_LENGTH}
        label={t('settings.bio.prompt')}
        hint={t('settings.bio.readers')}
      />
      <Button label={t('composer.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
}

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
      {isEditing && <BioSheet profile={profile} onClose={() => setEditing(false)} />}
    </>
  );
}
