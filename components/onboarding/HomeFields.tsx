import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import type { HomeInput } from '@/domain/accounts/signIn';
import type { Municipality } from '@/domain/regions';
import type { ServerForm } from '@/hooks/useServerForm';
import { problemText } from '@/lib/failures';

interface Props {
  form: ServerForm<HomeInput>;
  candidates: Municipality[];
}

export function HomeFields({ form: { control, submit }, candidates }: Props): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'municipalityId' });
  return (
    <>
      <FormText
        control={control}
        name="postalCode"
        label={t('onboarding.home.postalCode')}
        autoComplete="postal-code"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submit}
      />
      {candidates.length > 1 && (
        <ChoiceChips
          label={t('onboarding.home.choose')}
          hint={problemText(fieldState.error)}
          options={candidates.map(({ id, name }) => ({ value: id, label: name }))}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
