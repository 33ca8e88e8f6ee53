import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { daysText } from '@/components/waste/CollectionRow';
import { lookOf } from '@/components/waste/looks';
import { dotted } from '@/domain/dotted';
import type { FoundWaste } from '@/domain/search/calls';
import { dayOf } from '@/domain/time/days';
import { WASTE_LINK } from '@/domain/waste/zone';
import { useNow } from '@/hooks/ui/useNow';

export function FoundWasteRow({ kind, next }: FoundWaste): ReactElement {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  return (
    <ListRow
      leading={<IconTile {...lookOf(kind)} size={52} />}
      title={kind}
      subtitle={dotted(t('search.collection'), next && daysText(next, today))}
      onPress={() => router.navigate(WASTE_LINK)}
    />
  );
}
