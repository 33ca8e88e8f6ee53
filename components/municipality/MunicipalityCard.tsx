import { Image } from 'expo-image';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageButton } from '@/components/chat/MessageButton';
import { ContactDetails } from '@/components/groups/ContactDetails';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Decoration } from '@/components/ui/Decoration';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { Skyline } from '@/components/village/Skyline';
import { spacing } from '@/constants/theme';
import { municipalityOf } from '@/domain/accounts/user';
import { damageLink } from '@/domain/chat/enquiry';
import { groupLink, officeAmong, type Group } from '@/domain/groups/group';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { officialGroupsSource } from '@/lib/api/groups';
import { trustedMediaUrl } from '@/lib/media';

/** The resident's municipality. One that has no official group yet shows only its name. */
export function MunicipalityCard(): ReactElement {
  const { user, region } = useAccount();
  const homeId = municipalityOf(user);
  const office = officeAmong(useLiveList(officialGroupsSource(region.id, homeId)).rows);
  const picture = trustedMediaUrl(office?.portraitImageUrl);
  return (
    <Card style={styles.card}>
      <Decoration>
        <View>
          <Skyline />
          {picture && (
            <Image source={picture} accessibilityLabel="" style={StyleSheet.absoluteFill} />
          )}
        </View>
      </Decoration>
      <Column gap="xs" style={styles.body}>
        {office ? (
          <Office group={office} />
        ) : (
          <Text variant="heading" style={styles.plainName}>
            {municipalityName(region, homeId)}
          </Text>
        )}
      </Column>
    </Card>
  );
}

function Office({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Tappable
        role="link"
        label={group.name}
        onPress={() => router.navigate(groupLink(group.id))}
        style={styles.name}
      >
        <Text variant="heading">{group.name}</Text>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Tappable>
      <ContactDetails {...group} email={null} />
      <ButtonRow>
        <MessageButton variant="secondary" groupId={group.id} label={t('municipality.write')} />
        <Button
          variant="secondary"
          icon="construct-outline"
          label={t('inbox.damage.title')}
          onPress={() => router.navigate(damageLink(group.id))}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  body: { padding: spacing.md, paddingTop: spacing.sm },
  name: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  plainName: { paddingTop: spacing.sm },
});
