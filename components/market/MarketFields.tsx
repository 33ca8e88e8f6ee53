import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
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
  const forLending = useField(control, 'market.forLending');
  // A shop or a lender may name a unit, for which the keypad of digits has no keys.
  const hasUnits = !!useWatch({ control, name: 'authorGroupId' }) || !!forLending.value;
  const categories = categoryOptions();
  return (
    <>
      <MenuCard>
        <SwitchRow label={t('market.free')} {...isFree} />
        <SwitchRow label={t('market.forLending')} {...forLending} value={!!forLending.value} />
      </MenuCard>
      {!isFree.value && (
        <FormText
          control={control}
          name="market.price"
          label={t('market.price')}
          hint={t(hasUnits ? 'market.unitHint' : 'market.priceHint')}
          inputMode={hasUnits ? 'text' : 'decimal'}
        />
      )}
      <SelectField label={t('market.category')} options={categories} {...category} />
    </>
  );
}
