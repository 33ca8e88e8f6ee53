import { dequal } from 'dequal';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemGrid } from '@/components/market/ItemGrid';
import { MarketFilters } from '@/components/market/MarketFilters';
import { WatchChip } from '@/components/market/WatchChip';
import { TabScreen } from '@/components/navigation/TabScreen';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { useAccount } from '@/hooks/account/useAccount';
import { useNoneMatch } from '@/hooks/lists/useNoneMatch';
import { marketSource, type MarketFilter } from '@/lib/api/market';
import { openComposer } from '@/lib/navigation';

const EVERYTHING: MarketFilter = { type: 'all', category: 'all', onlyFree: false };

export default function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EVERYTHING);
  const source = marketSource(useAccount(), filter);
  const add = (): void =>
    openComposer({ type: filter.type === 'all' ? 'marketOffer' : filter.type });
  const noneMatch = useNoneMatch(() => setFilter(EVERYTHING));
  const nothingYet = {
    icon: 'pricetags-outline',
    title: t('market.empty'),
    hint: t('market.emptyHint'),
    action: { label: t('market.add'), onPress: add },
  } as const;

  return (
    <TabScreen wide title={t('tabs.market')} add={{ label: t('composer.newPost'), onPress: add }}>
      <MarketFilters value={filter} onChange={setFilter} />
      <ItemGrid
        source={source}
        header={
          <>
            {filter.category !== 'all' && <WatchChip category={filter.category} />}
            <PostDrafts section="market" />
          </>
        }
        empty={dequal(filter, EVERYTHING) ? nothingYet : noneMatch}
      />
    </TabScreen>
  );
}
