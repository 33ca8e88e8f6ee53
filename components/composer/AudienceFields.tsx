import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SheetChoice } from '@/components/forms/SheetChoice';
import { MenuCard } from '@/components/ui/MenuCard';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { suitsWebsite } from '@/domain/posts/addressing';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/useAccount';
import type { ComposerPart } from '@/hooks/useComposer';
import { problemText } from '@/lib/failures';

import { groupOptions } from './groupOptions';
import { VisibilityField } from './VisibilityField';

export function AudienceFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  const [visibility, authorGroupId] = useWatch({ control, name: ['visibility', 'authorGroupId'] });
  const { field: target } = useController({ control, name: 'municipalityId' });
  const { field: groupIds, fieldState } = useController({ control, name: 'groupIds' });
  const { field: onWebsite } = useController({ control, name: 'onWebsite' });

  return (
    <>
      <VisibilityField control={control} />
      {visibility === 'region' && (
        <SheetChoice
          label={t('composer.municipality')}
          options={region.municipalityIds.map((id) => ({ value: id, label: municipalityName(region, id) }))}
          value={target.value}
          onChange={target.onChange}
        />
      )}
      {visibility === 'groups' && authorGroupId === null && (
        <MultiChoiceChips
          label={t('composer.groups')}
          error={problemText(fieldState.error)}
          options={groupOptions(user, 'takePart')}
          value={groupIds.value.filter((id) => id in user.groups)}
          onChange={groupIds.onChange}
        />
      )}
      {suitsWebsite({ visibility, authorGroupId }) && (
        <MenuCard>
          <SwitchRow
            label={t('composer.onWebsite')}
            hint={t('composer.onWebsiteHint')}
            value={onWebsite.value}
            onChange={onWebsite.onChange}
          />
        </MenuCard>
      )}
    </>
  );
}
