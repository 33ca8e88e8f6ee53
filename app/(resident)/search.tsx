import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FoundList } from '@/components/search/FoundList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { isGuest } from '@/domain/accounts/user';
import { SEARCH_LIMITS } from '@/domain/search/calls';
import { useAccount } from '@/hooks/account/useAccount';
import { useDebouncedText } from '@/hooks/search/useDebouncedText';
import { goBack } from '@/lib/navigation';

export default function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [typed, setTyped] = useState('');
  const query = useDebouncedText(typed.trim());
  return (
    <Screen title={t('search.title')} onBack={goBack}>
      <View style={styles.field}>
        <SearchField
          autoFocus
          label={t('search.label')}
          maxLength={SEARCH_LIMITS.query}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      {query === '' ? (
        <ScrollBody>
          <EmptyState
            icon="search-outline"
            title={t('search.prompt')}
            hint={t(isGuest(user) ? 'guests.searchHint' : 'search.promptHint')}
          />
        </ScrollBody>
      ) : (
        <FoundList key={query} query={query} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
});
