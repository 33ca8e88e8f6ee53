import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { fullName, type Profile } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useTheme } from '@/hooks/ui/useTheme';
import { homeLabel } from '@/lib/i18n/names';
import { photoOf } from '@/lib/media';

interface Props extends PropsWithChildren {
  profile: Profile;
  /** A round button on the edge of the photo. */
  photoBadge?: ReactElement;
}

/** A person's photo, name, home and bio, with the children under them. */
export function ProfileCard({ profile, photoBadge, children }: Props): ReactElement {
  const theme = useTheme();
  const { region } = useAccount();
  const name = fullName(profile);
  return (
    <Card>
      <View style={[styles.band, { backgroundColor: theme.primary }]} />
      <Column centered gap="xs">
        <View style={[styles.ring, { backgroundColor: theme.card }]}>
          <Avatar name={name} uri={photoOf(profile)} size={112} />
          <View style={styles.badge}>{photoBadge}</View>
        </View>
        <Text role="heading" aria-level={2} variant="title" centered>
          {name}
        </Text>
        <Fact icon="home-outline" text={homeLabel(region, profile.municipalityId)} />
      </Column>
      {profile.bio !== '' && (
        <Text selectable centered>
          {profile.bio}
        </Text>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { position: 'absolute', top: 0, left: 0, right: 0, height: 84 },
  ring: { marginTop: spacing.sm, padding: spacing.xs, borderRadius: radius.full },
  badge: { position: 'absolute', right: -spacing.sm, bottom: 0 },
});
