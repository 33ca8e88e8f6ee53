import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileCard } from '@/components/people/ProfileCard';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import type { Profile } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useProfilePhoto } from '@/hooks/people/useProfilePhoto';

/** One's own profile, with the means to change its photo, or while suspended to remove it. */
export function OwnProfileCard({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const photo = useProfilePhoto(profile.id);
  const [isChoosing, setChoosing] = useState(false);
  if (!photo.isAvailable) return <ProfileCard profile={profile} />;

  if (user.suspended) {
    const bin = (
      <IconButton icon="trash-outline" label={t('settings.photo.remove')} onPress={photo.remove} />
    );
    return <ProfileCard profile={profile} photoBadge={profile.photoUrl ? bin : undefined} />;
  }

  const camera = (
    <IconButton
      icon="camera-outline"
      label={t(profile.photoUrl ? 'settings.photo.change' : 'settings.photo.choose')}
      disabled={photo.busy}
      onPress={profile.photoUrl ? () => setChoosing(true) : photo.choose}
    />
  );
  return (
    <ProfileCard profile={profile} photoBadge={camera}>
      {photo.busy && (
        <Banner tone="info" icon="cloud-upload-outline" title={t('settings.photo.saving')} />
      )}
      {photo.retry && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title={t('settings.photo.failed')}
          action={{ label: t('kit.retry'), onPress: photo.retry }}
        />
      )}
      <ActionSheet
        visible={isChoosing}
        title={t('settings.photo.change')}
        onClose={() => setChoosing(false)}
        actions={[
          { icon: 'image-outline', label: t('settings.photo.choose'), onPress: photo.choose },
          {
            icon: 'trash-outline',
            tone: 'danger',
            label: t('settings.photo.remove'),
            onPress: photo.remove,
          },
        ]}
      />
    </ProfileCard>
  );
}
