import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function SearchButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="search-outline"
      label={t('search.title')}
      onPress={() => router.navigate('/search')}
    />
  );
}
