import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PersonRow } from '@/components/people/PersonRow';
import { Card } from '@/components/ui/Card';
import { Decoration } from '@/components/ui/Decoration';
import { spacing } from '@/constants/theme';
import { fullName } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useOwnProfile } from '@/hooks/people/useOwnProfile';
import { Skyline } from './Skyline';

/** The resident in their village. It opens their profile as the others see it. */
export function WelcomeCard(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: profile } = useOwnProfile();
  return (
    <Card style={styles.card}>
      <Decoration>
        <Skyline />
      </Decoration>
      <View style={styles.person}>
        <PersonRow
          userId={user.id}
          name={fullName(user)}
          photoUrl={profile?.photoUrl}
          subtitle={t('people.viewOwn')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  person: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
