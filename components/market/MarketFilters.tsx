import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceSheet } from '@/components/forms/ChoiceSheet';
import { TypeFilter } from '@/components/posts/TypeFilter';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { spacing } from '@/constants/theme';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import type { MarketFilter } from '@/lib/api/market';
import { categoryOptions } from './categories';

interface Props {
  value: MarketFilter;
  onChange: (filter: MarketFilter) => void;
}

export function MarketFilters({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const categories = categoryOptions();
  // The filters stay in view, so with large text they share one line.
  const isCramped = useIsCramped();
  const more = (
    <>
      <Chip
        icon="chevron-down"
        label={t(`market.categories.${value.category}`)}
        onPress={() => setChoosing(true)}
      />
      <Chip
        icon="gift-outline"
        role="checkbox"
        label={t('market.free')}
        selected={value.onlyFree}
        onPress={() => onChange({ ...value, onlyFree: !value.onlyFree })}
      />
    </>
  );
  return (
    <>
      <TypeFilter
        section="market"
        value={value.type}
        onChange={(type) => onChange({ ...value, type })}
      >
        {isCramped && more}
      </TypeFilter>
      {!isCramped && (
        <Row wrap style={styles.more}>
          {more}
        </Row>
      )}
      <ChoiceSheet<MarketFilter['category']>
        visible={isChoosing}
        onClose={() => setChoosing(false)}
        label={t('market.category')}
        options={[{ value: 'all', label: t('market.categories.all') }, ...categories]}
        value={value.category}
        onChange={(category) => onChange({ ...value, category })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  more: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
