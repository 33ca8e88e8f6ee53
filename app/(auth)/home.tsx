import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { Step } from '@/components/onboarding/Step';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { signUpDetails } from '@/domain/accounts/signIn';
import { chooseHome, type Municipality } from '@/domain/regions';
import { useSignUpStep } from '@/hooks/useSignUpStep';
import { municipalitiesWith } from '@/lib/api/accounts';
import { problemText } from '@/lib/failures';

const home = signUpDetails.pick({ postalCode: true, municipalityId: true });

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const [candidates, setCandidates] = useState<Municipality[]>([]);
  const { control, submit, busy } = useSignUpStep(home, '/rules', async (answers) => {
    const found = await municipalitiesWith(answers.postalCode);
    setCandidates(found);
    chooseHome(found, answers.municipalityId);
  });
  const { field, fieldState } = useController({ control, name: 'municipalityId' });

  return (
    <Step name="home" action={{ label: t('onboarding.next'), onPress: submit, busy }}>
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
    </Step>
  );
}
