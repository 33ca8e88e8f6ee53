import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { SheetChoice } from '@/components/forms/SheetChoice';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ComposerPart } from '@/hooks/useComposer';

import { useCategoryOptions } from './useCategoryOptions';

export function MarketFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { field: isFree } = useController({ control, name: 'market.isFree' });
  const { field: category } = useController({ control, name: 'market.category' });
  const categories = useCategoryOptions();
  return (
    <>
      <MenuCard>
        <SwitchRow label={t('market.free')} value={isFree.value} onChange={isFree.onChange} />
      </MenuCard>
      {!isFree.value && (
        <FormText
          control={control}
          name="market.price"
          label={t('market.price')}
          hint={t('market.priceHint')}
          inputMode="decimal"
        />
      )}
      <SheetChoice
        label={t('market.category')}
        options={categories}
        value={category.value}
        onChange={category.onChange}
      />
    </>
  );
}
