import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { MunicipalityField } from '@/components/forms/MunicipalityField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { GroupForm } from '@/domain/groups/form';
import { GROUP_LIMITS, JOIN_MODES } from '@/domain/groups/group';
import { useField } from '@/hooks/forms/useField';
import type { ServerForm } from '@/hooks/forms/useServerForm';
import { kindOptions } from './looks';

export function GroupFields({ control }: Pick<ServerForm<GroupForm>, 'control'>): ReactElement {
  const { t } = useTranslation();
  const kind = useField(control, 'kind');
  const place = useField(control, 'municipalityId');
  const joinMode = useField(control, 'joinMode');

  return (
    <>
      <FormText
        control={control}
        name="name"
        label={t('groupAdmin.form.name')}
        limit={GROUP_LIMITS.name}
      />
      <ChoiceChips label={t('groupAdmin.form.kind')} options={kindOptions()} {...kind} />
      <MunicipalityField label={t('groupAdmin.form.municipality')} {...place} />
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
        {...joinMode}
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
