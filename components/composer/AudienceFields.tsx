import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MunicipalityField } from '@/components/forms/MunicipalityField';
import { MenuCard } from '@/components/ui/MenuCard';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { suitsWebsite } from '@/domain/posts/addressing';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { groupOptions } from './groupOptions';
import { VisibilityField } from './VisibilityField';

export function AudienceFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [visibility, authorGroupId] = useWatch({ control, name: ['visibility', 'authorGroupId'] });
  const target = useField(control, 'municipalityId');
  const groupIds = useField(control, 'groupIds');
  const onWebsite = useField(control, 'onWebsite');

  return (
    <>
      <VisibilityField control={control} />
      {visibility === 'region' && (
        <MunicipalityField label={t('composer.municipality')} {...target} />
      )}
      {visibility === 'groups' && authorGroupId === null && (
        <MultiChoiceChips
          label={t('composer.groups')}
          {...groupIds}
          options={groupOptions(user, 'takePart')}
          value={groupIds.value.filter((id) => id in user.groups)}
        />
      )}
      {suitsWebsite({ visibility, authorGroupId }) && (
        <MenuCard>
          <SwitchRow
            label={t('composer.onWebsite')}
            hint={t('composer.onWebsiteHint')}
            {...onWebsite}
          />
        </MenuCard>
      )}
    </>
  );
}
