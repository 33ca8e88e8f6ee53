import type { ReactElement } from 'react';
import type { ChoiceProps } from '@/components/ui/choice';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { SelectField } from './SelectField';

/** A choice among the municipalities of one's region. */
export function MunicipalityField(choice: Omit<ChoiceProps<string>, 'options'>): ReactElement {
  const { region } = useAccount();
  const options = region.municipalityIds.map((id) => ({
    value: id,
    label: municipalityName(region, id),
  }));
  return <SelectField {...choice} options={options} />;
}
