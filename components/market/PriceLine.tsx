import type { ReactElement } from 'react';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { MarketDetails, MarketPost } from '@/domain/market/market';
import { priceText } from '@/lib/i18n/market';
import { ItemBadges } from './ItemBadges';

export function PriceLine({ post, item }: { post: MarketPost; item: MarketDetails }): ReactElement {
  return (
    <Row wrap spread>
      <Text variant="title" tone={item.isFree ? 'success' : 'primary'}>
        {priceText(item)}
      </Text>
      <ItemBadges post={post} item={item} />
    </Row>
  );
}
