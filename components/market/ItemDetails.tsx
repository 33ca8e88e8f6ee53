import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Fact } from '@/components/ui/Fact';
import { statesOf, type MarketPost } from '@/domain/market/market';
import { mayManage } from '@/domain/postBase/basePost';
import { useAccount } from '@/hooks/account/useAccount';
import { usePostMark } from '@/hooks/posts/usePostMark';
import { stateName } from '@/lib/i18n/market';
import { CATEGORY_ICONS } from './categories';
import { LoanSheet } from './LoanSheet';
import { PriceLine } from './PriceLine';

export function ItemDetails({ post }: { post: MarketPost }): ReactElement {
  const item = post.market;
  const { t } = useTranslation();
  const { user } = useAccount();
  const [state, setState] = usePostMark(post.id, item.state);
  const [isLending, setLending] = useState(false);
  const options = statesOf(post).map((value) => ({
    value,
    label: stateName(post, { ...item, state: value }),
  }));

  return (
    <>
      <PriceLine post={post} item={{ ...item, state }} />
      <Fact icon={CATEGORY_ICONS[item.category]} text={t(`market.categories.${item.category}`)} />
      {mayManage(user, post) && (
        <ChoiceChips
          label={t('market.state')}
          options={options}
          value={state}
          onChange={(chosen) => (chosen === 'lent' ? setLending(true) : setState(chosen))}
        />
      )}
      {isLending && <LoanSheet post={post} onClose={() => setLending(false)} />}
    </>
  );
}
