import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChoice } from '@/components/forms/LanguageChoice';
import { EnterCodeButton } from '@/components/invitations/EnterCodeButton';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Logo } from '@/components/ui/Logo';
import { Points } from '@/components/ui/Points';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { showLanguage } from '@/lib/i18n';
import { openInterruptedStep } from '@/lib/session/savedSignUp';
import { useSignUp } from '@/lib/stores/signUp';

function begin(isNew: boolean): void {
  useSignUp.setState({ isNew, provenCode: null });
  router.navigate(isNew ? '/name' : '/phone');
}

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  useEffect(openInterruptedStep, []);
  const buttons = (
    <>
      <Button label={t('onboarding.join')} onPress={() => begin(true)} />
      <Button variant="quiet" label={t('onboarding.signInAgain')} onPress={() => begin(false)} />
      <EnterCodeButton />
    </>
  );
  return (
    <Screen large title={t('onboarding.appName')} footer={buttons}>
      <ScrollBody>
        <Column centered gap="md">
          <Logo size={112} />
          <Text variant="title" centered>
            {t('onboarding.tagline')}
          </Text>
        </Column>
        <LanguageChoice onChange={showLanguage} />
        <Points
          points={[
            { icon: 'people-outline', tone: 'primary', text: t('onboarding.promises.realNames') },
            { icon: 'home-outline', tone: 'teal', text: t('onboarding.promises.local') },
            {
              icon: 'shield-checkmark-outline',
              tone: 'warm',
              text: t('onboarding.promises.noAds'),
            },
          ]}
        />
      </ScrollBody>
    </Screen>
  );
}
