import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { SheetChoice } from '@/components/forms/SheetChoice';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { GROUP_LIMITS } from '@/domain/groups/calls';
import type { GroupForm } from '@/domain/groups/form';
import { JOIN_MODES } from '@/domain/groups/group';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/useAccount';
import type { ServerForm } from '@/hooks/useServerForm';

import { useKindOptions } from './useKindOptions';

export function GroupFields({ control }: Pick<ServerForm<GroupForm>, 'control'>): ReactElement {
  const { t } = useTranslation();
  const { region } = useAccount();
  const { field: kind } = useController({ control, name: 'kind' });
  const { field: place } = useController({ control, name: 'municipalityId' });
  const { field: joinMode } = useController({ control, name: 'joinMode' });
  const placeOption = (id: string) => ({ value: id, label: municipalityName(region, id) });
  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('groupAdmin.form.name')}
        limit={GROUP_LIMITS.name}
      />
      <ChoiceChips
        label={t('groupAdmin.form.kind')}
        options={useKindOptions()}
        value={kind.value}
        onChange={kind.onChange}
      />
      <SheetChoice
        label={t('groupAdmin.form.municipality')}
        options={region.municipalityIds.map(placeOption)}
        value={place.value}
        onChange={place.onChange}
      />
      <FormText
        multiline
        control={control}
        name="description"
        label={t('groupAdmin.form.description')}
        limit={GROUP_LIMITS.description}
      />
      <ChoiceChips
        label={t('groupAdmin.form.joinMode')}
        hint={t(`groups.joinModeHints.${joinMode.value}`)}
        options={JOIN_MODES.map((value) => ({
          value,
          label: t(`groupAdmin.form.joinModes.${value}`),
        }))}
        value={joinMode.value}
        onChange={joinMode.onChange}
      />
      <FormText
        control={control}
        name="websiteUrl"
        label={t('groupAdmin.form.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}
