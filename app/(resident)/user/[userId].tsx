import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileGroups } from '@/components/groups/ProfileGroups';
import { ConnectionNote } from '@/components/lists/ConnectionNote';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { ProfileActions } from '@/components/people/ProfileActions';
import { ProfileCard } from '@/components/people/ProfileCard';
import { ProfileOptions } from '@/components/people/ProfileOptions';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { profileSource } from '@/lib/api/people';
import { goBack } from '@/lib/navigation';

export default function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const { data: profile, ...loading } = useLiveDocument(profileSource(userId));
  if (!profile) return <PendingScreen title={t('people.profile')} of={loading} />;

  return (
    <Screen
      title={t('people.profile')}
      onBack={goBack}
      actions={profile.id !== user.id && <ProfileOptions profile={profile} />}
    >
      <ConnectionNote of={loading} />
      <ScrollBody>
        <ProfileCard profile={profile}>
          <ProfileActions profile={profile} />
        </ProfileCard>
        <ProfileGroups profile={profile} />
      </ScrollBody>
    </Screen>
  );
}
