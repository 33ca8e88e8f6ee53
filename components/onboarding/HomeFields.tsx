import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { HomeInput } from '@/domain/accounts/signIn';
import { useMunicipalitiesWith } from '@/hooks/account/useMunicipalitiesWith';
import { useField } from '@/hooks/forms/useField';
import type { ServerForm } from '@/hooks/forms/useServerForm';

interface Props {
  form: ServerForm<HomeInput>;
}

export function HomeFields({ form: { control, submit } }: Props): ReactElement {
  const { t } = useTranslation();
  // Being asked to choose is no mistake, so it shows as a hint.
  const { error: prompt, ...municipality } = useField(control, 'municipalityId');
  const postalCode = useField(control, 'postalCode');
  const candidates = useMunicipalitiesWith(postalCode.value, !!prompt);
  return (
    <>
      <FormText
        control={control}
        name="postalCode"
        label={t('onboarding.home.postalCode')}
        hint={postalCode.error && t('onboarding.home.notFoundHint')}
        autoComplete="postal-code"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submit}
      />
      {candidates.length > 1 && (
        <ChoiceChips
          label={t('onboarding.home.choose')}
          hint={prompt}
          options={candidates.map(({ id, name }) => ({ value: id, label: name }))}
          {...municipality}
        />
      )}
    </>
  );
}
