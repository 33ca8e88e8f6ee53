import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { InviteButton } from '@/components/people/InviteButton';
import { NeighbourRow } from '@/components/people/NeighbourRow';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { fullName, municipalityOf, type Profile } from '@/domain/accounts/user';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { neighboursSource } from '@/lib/api/people';
import { goBack } from '@/lib/navigation';

export default function NeighboursScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const homeId = municipalityOf(user);
  const [typed, setTyped] = useState('');
  const neighbours = useSearchResults<Profile>(
    typed,
    (search) => neighboursSource(homeId, search),
    fullName,
  );
  const municipality = municipalityName(region, homeId);

  return (
    <Screen
      title={t('people.neighbours')}
      subtitle={municipality}
      onBack={goBack}
      footer={!typed && <InviteButton municipality={municipality} />}
    >
      <View style={styles.search}>
        <SearchField label={t('people.search')} value={typed} onChangeText={setTyped} />
      </View>
      <LiveRows
        key={typed}
        list={neighbours}
        skeleton="row"
        renderRow={(profile, previous) => <NeighbourRow profile={profile} previous={previous} />}
        empty={{
          icon: 'people-outline',
          title: t(typed ? 'people.nobodyFound' : 'people.nobodyListed'),
          hint: t('people.whoIsListed', { municipality }),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
