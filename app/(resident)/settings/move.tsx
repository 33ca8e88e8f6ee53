import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HomeFields } from '@/components/onboarding/HomeFields';
import { NextMoveNote } from '@/components/privacy/NextMoveNote';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useMove } from '@/hooks/account/useMove';
import { goBack } from '@/lib/navigation';

export default function MoveScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useMove();

  return (
    <Screen
      title={t('account.move.title')}
      onBack={goBack}
      footer={<Button label={t('onboarding.next')} busy={form.busy} onPress={form.submit} />}
    >
      <ScrollBody>
        <NextMoveNote />
        <Text tone="quiet">{t('onboarding.home.hint')}</Text>
        <HomeFields form={form} />
      </ScrollBody>
    </Screen>
  );
}
