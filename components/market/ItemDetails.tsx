import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { ITEM_STATES, type MarketDetails } from '@/domain/market/market';
import { mayManage, type Post } from '@/domain/posts/post';
import { useAccount } from '@/hooks/useAccount';
import { usePostMark } from '@/hooks/usePostMark';
import { priceText } from '@/lib/i18n/prices';

import { CATEGORY_ICONS } from './categoryIcons';
import { ItemBadges } from './ItemBadges';

export function ItemDetails({ post, item }: { post: Post; item: MarketDetails }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [state, setState] = usePostMark(post.id, item.state);
  const options =
    post.type === 'marketSeek'
      ? ([
          { value: 'available', label: t('market.stillWanted') },
          { value: 'sold', label: t('market.found') },
        ] as const)
      : ITEM_STATES.map((value) => ({ value, label: t(`market.states.${value}`) }));

  return (
    <>
      <Row wrap spread>
        <Text variant="title" tone={item.isFree ? 'success' : 'primary'}>
          {priceText(item)}
        </Text>
        <ItemBadges post={post} state={state} />
      </Row>
      <Fact icon={CATEGORY_ICONS[item.category]} text={t(`market.categories.${item.category}`)} />
      {mayManage(user, post) && (
        <ChoiceChips
          label={t('market.state')}
          options={options}
          value={state}
          onChange={setState}
        />
      )}
    </>
  );
}
