import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GroupDirectory } from '@/components/groups/GroupDirectory';
import { kindOptions } from '@/components/groups/looks';
import { EnterCodeButton } from '@/components/invitations/EnterCodeButton';
import { Button } from '@/components/ui/Button';
import { FilterChips } from '@/components/ui/FilterChips';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import type { GroupKind } from '@/domain/groups/group';
import { useAccount } from '@/hooks/account/useAccount';
import { goBack } from '@/lib/navigation';

export default function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const { region } = useAccount();
  const kinds = kindOptions();
  const [kind, setKind] = useState<GroupKind | 'all'>('all');
  const [search, setSearch] = useState('');
  return (
    <Screen
      title={t('groups.title')}
      subtitle={region.name}
      onBack={goBack}
      footer={
        <>
          <Button
            variant="secondary"
            icon="add"
            label={t('groupAdmin.form.found')}
            onPress={() => router.navigate('/group/new')}
          />
          <EnterCodeButton />
        </>
      }
    >
      <View style={styles.search}>
        <SearchField label={t('groups.directory.search')} value={search} onChangeText={setSearch} />
      </View>
      <FilterChips<GroupKind | 'all'>
        label={t('groupAdmin.form.kind')}
        options={[
          { value: 'all', label: t('groups.directory.all'), icon: 'apps-outline' },
          ...kinds,
        ]}
        value={kind}
        onChange={setKind}
      />
      <GroupDirectory kind={kind} search={search} />
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.md } });
