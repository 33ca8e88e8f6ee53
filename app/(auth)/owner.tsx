import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { LegalRow } from '@/components/legal/LegalRow';
import { Question } from '@/components/onboarding/Question';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useOwnerQuestions } from '@/hooks/account/useOwnerQuestions';
import { refusalText } from '@/lib/failures';
import { goBack } from '@/lib/navigation';
import { signUpWithProvenCode } from '@/lib/session/onboarding';
import { useSignUp } from '@/lib/stores/signUp';

/** Asks for more than the code, where the number may have passed to someone else. */
export default function OwnerScreen(): ReactElement {
  const { t } = useTranslation();
  const { phone, isNew, provenCode } = useSignUp();
  const { form, refusal } = useOwnerQuestions();
  if (!phone) return <Redirect href="/welcome" />;

  const hasTries = refusal?.code !== 'answersUsedUp';
  const buttons = (
    <>
      {hasTries && <Button label={t('onboarding.next')} busy={form.busy} onPress={form.submit} />}
      <Button
        variant="quiet"
        label={t('onboarding.newHere')}
        onPress={isNew ? goBack : () => signUpWithProvenCode(provenCode)}
      />
    </>
  );
  return (
    <Screen title={t('onboarding.almostThere')} onBack={goBack} footer={buttons}>
      <ScrollBody>
        <Question name="owner" />
        {refusal && (
          <Banner
            tone="danger"
            icon="alert-circle-outline"
            title={refusalText(refusal.code, refusal.details)}
          />
        )}
        {hasTries ? (
          <>
            <FormText
              control={form.control}
              name="lastName"
              label={t('onboarding.name.last')}
              autoComplete="family-name"
              autoCapitalize="words"
              returnKeyType="next"
              onSubmitEditing={() => form.focus('postalCode')}
            />
            <FormText
              control={form.control}
              name="postalCode"
              label={t('onboarding.home.postalCode')}
              autoComplete="postal-code"
              inputMode="numeric"
              onSubmitEditing={form.submit}
            />
          </>
        ) : (
          <MenuCard>
            <LegalRow />
          </MenuCard>
        )}
      </ScrollBody>
    </Screen>
  );
}
