import { useTranslation } from 'react-i18next';
import type { EmptyStateProps } from '@/constants/ui';

/** For a list that only its filter may have emptied. */
export function useNoneMatch(showAll: () => void): EmptyStateProps {
  const { t } = useTranslation();
  return {
    icon: 'funnel-outline',
    title: t('lists.noneMatch'),
    action: { label: t('lists.showAll'), onPress: showAll },
  };
}
