import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { Watch } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { useAction } from '@/hooks/actions/useAction';
import { watchMarket } from '@/lib/api/market';
import { CATEGORY_ICONS } from './categories';

export function WatchRow({ watch }: { watch: Watch }): ReactElement {
  const { t } = useTranslation();
  const { query, category } = watch;
  const remove = useAction(() => watchMarket(watch, false));
  const name = dotted(query, category && t(`market.categories.${category}`));
  return (
    <ListRow
      leading={
        <IconTile tone="primary" icon={category ? CATEGORY_ICONS[category] : 'search-outline'} />
      }
      title={name}
      subtitle={t(category ? 'market.category' : 'search.title')}
      trailing={
        <IconButton
          icon="trash-outline"
          label={t('watches.remove', { name })}
          disabled={remove.busy}
          onPress={() => remove.run()}
        />
      }
    />
  );
}
