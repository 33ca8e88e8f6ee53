import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { SelectField } from '@/components/forms/SelectField';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { categoryOptions } from './categories';

export function MarketFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const isFree = useField(control, 'market.isFree');
  const category = useField(control, 'market.category');
  const categories = categoryOptions();
  return (
    <>
      <MenuCard>
        <SwitchRow label={t('market.free')} {...isFree} />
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
      <SelectField label={t('market.category')} options={categories} {...category} />
    </>
  );
}
