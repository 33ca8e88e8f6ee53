import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SheetChoice } from '@/components/forms/SheetChoice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { Visibility } from '@/domain/posts/post';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/useAccount';
import type { ComposerPart } from '@/hooks/useComposer';
import { problemText } from '@/lib/failures';

export function AudienceFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const { field: visibility, fieldState } = useController({ control, name: 'visibility' });
  const { field: target } = useController({ control, name: 'municipalityId' });
  const isRegional = visibility.value === 'region';
  const places = { region: region.name, municipality: municipalityName(region, target.value) };

  function choose(chosen: Visibility): void {
    if (chosen !== 'region') target.onChange(user.homeMunicipalityId);
    visibility.onChange(chosen);
  }

  return (
    <>
      <ChoiceChips<Visibility>
        label={t('composer.visibility')}
        hint={t(isRegional ? 'composer.readers.region' : 'composer.readers.municipality', places)}
        error={problemText(fieldState.error)}
        options={[
          {
            value: 'municipality',
            icon: 'home-outline',
            label: t('composer.visibilities.municipality'),
          },
          { value: 'region', icon: 'map-outline', label: t('composer.visibilities.region') },
        ]}
        value={visibility.value}
        onChange={choose}
      />
      {isRegional && (
        <SheetChoice
          label={t('composer.municipality')}
          options={region.municipalityIds.map((id) => ({
            value: id,
            label: municipalityName(region, id),
          }))}
          value={target.value}
          onChange={target.onChange}
        />
      )}
    </>
  );
}
