import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeEntry } from '@/components/onboarding/CodeEntry';
import { PhoneField } from '@/components/onboarding/PhoneField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useNumberChange } from '@/hooks/account/useNumberChange';
import { goBack } from '@/lib/navigation';

export default function NumberScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, sentTo, isRationed, entry, resend, startOver } = useNumberChange();
  const action = sentTo
    ? { label: t('onboarding.code.confirm'), ...entry.confirm }
    : { label: t('onboarding.phone.send'), onPress: form.submit, busy: form.busy };

  return (
    <Screen
      title={t('account.number.title')}
      onBack={sentTo ? startOver : goBack}
      footer={<Button {...action} />}
    >
      <ScrollBody>
        <Text tone="quiet">
          {sentTo ? t('onboarding.code.hint', { phone: sentTo }) : t('account.number.hint')}
        </Text>
        {sentTo ? (
          <CodeEntry entry={entry} resend={resend} isRationed={isRationed} />
        ) : (
          <PhoneField form={form} />
        )}
      </ScrollBody>
    </Screen>
  );
}
