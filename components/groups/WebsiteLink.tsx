import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { openWebsite } from '@/lib/navigation';

export function WebsiteLink({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <MenuCard>
      <MenuRow
        icon="globe-outline"
        tone="info"
        label={t('groups.page.website')}
        hint={url}
        onPress={() => openWebsite(url)}
      />
    </MenuCard>
  );
}
