import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { useDraftCount } from '@/hooks/posts/useDrafts';

/** Leads to the drafts that signing out would delete, while there are any. */
export function DraftsRow(): ReactElement | null {
  const { t } = useTranslation();
  const count = useDraftCount();
  if (count === 0) return null;
  return (
    <MenuCard>
      <MenuRow
        icon="document-text-outline"
        tone="warm"
        label={t('drafts.title')}
        value={String(count)}
        onPress={() => router.navigate('/settings/drafts')}
      />
    </MenuCard>
  );
}
