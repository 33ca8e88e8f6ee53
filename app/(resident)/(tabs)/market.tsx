import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { LiveRows } from '@/components/lists/LiveRows';
import { ItemTile } from '@/components/market/ItemTile';
import { MarketFilters } from '@/components/market/MarketFilters';
import { TabScreen } from '@/components/navigation/TabScreen';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { AddButton } from '@/components/ui/AddButton';
import { sizes } from '@/constants/theme';
import { useAccount } from '@/hooks/useAccount';
import { useLiveList } from '@/hooks/useLiveList';
import { marketSource, type MarketFilter } from '@/lib/api/market';
import { openComposer } from '@/lib/navigation';

const NARROWEST_TILE = 160;

export default function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<MarketFilter>({
    type: 'all',
    category: 'all',
    onlyFree: false,
  });
  const source = marketSource(useAccount(), filter);
  const items = useLiveList(source);
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.max(
    Math.floor(Math.min(width, sizes.column) / NARROWEST_TILE / fontScale),
    1,
  );
  const add = (): void =>
    openComposer({ type: filter.type === 'all' ? 'marketOffer' : filter.type });

  return (
    <TabScreen title={t('tabs.market')}>
      <MarketFilters value={filter} onChange={setFilter} />
      <LiveRows
        key={source.key}
        list={items}
        columns={columns}
        renderRow={(post) => <ItemTile post={post} />}
        header={<PostDrafts section="market" />}
        skeleton="tile"
        holdsNewRows
        empty={{
          icon: 'pricetags-outline',
          title: t('market.empty'),
          hint: t('market.emptyHint'),
          action: { label: t('market.add'), onPress: add },
        }}
      />
      <AddButton label={t('composer.newPost')} onPress={add} />
    </TabScreen>
  );
}
