import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Question } from '@/components/onboarding/Question';
import { Button } from '@/components/ui/Button';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { fullName } from '@/domain/accounts/user';
import { useAction } from '@/hooks/actions/useAction';
import { replyWithProvenCode } from '@/lib/session/onboarding';
import { useSignUp } from '@/lib/stores/signUp';

/** After a sign-up with a number whose account is under another name. */
export default function TakenScreen(): ReactElement {
  const { t } = useTranslation();
  const answers = useSignUp();
  const takeOver = useAction(() => replyWithProvenCode({ takeOver: true }), {
    title: t('onboarding.taken.sure', { name: fullName(answers) }),
    message: t('account.number.takeOverHint'),
    confirmLabel: t('onboarding.taken.create'),
  });
  if (!answers.phone) return <Redirect href="/welcome" />;

  return (
    <Screen
      title={t('onboarding.almostThere')}
      onBack={() => router.replace('/name')}
      footer={
        takeOver.busy && <Button busy label={t('onboarding.taken.create')} onPress={takeOver.run} />
      }
    >
      <ScrollBody>
        <Question name="taken" />
        <MenuCard>
          <MenuRow
            icon="person-add-outline"
            label={t('onboarding.newHere')}
            hint={t('onboarding.taken.newHint')}
            onPress={takeOver.run}
          />
          <MenuRow
            icon="key-outline"
            tone="teal"
            label={t('onboarding.taken.mine')}
            hint={t('onboarding.taken.mineHint')}
            onPress={() => router.navigate('/owner')}
          />
        </MenuCard>
      </ScrollBody>
    </Screen>
  );
}
