import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeEntry } from '@/components/onboarding/CodeEntry';
import { PhoneField } from '@/components/onboarding/PhoneField';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { phoneOnly } from '@/domain/accounts/signIn';
import { useServerForm } from '@/hooks/useServerForm';
import { useSmsCode } from '@/hooks/useSmsCode';
import { requestCode } from '@/lib/api/accounts';
import { changeNumber } from '@/lib/api/rights';
import { currentLanguage } from '@/lib/i18n';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';

const sendCodeTo = (phone: string): Promise<void> =>
  requestCode({ phone, language: currentLanguage() });

export default function NumberScreen(): ReactElement {
  const { t } = useTranslation();
  const [sentTo, setSentTo] = useState('');
  const form = useServerForm(phoneOnly, { phone: '' }, ({ phone }) =>
    sendCodeTo(phone).then(() => setSentTo(phone)),
  );
  const entry = useSmsCode(async (code) => {
    await changeNumber(sentTo, code);
    showToast(t('rights.number.done'), 'success');
    goBack();
  });
  const action = sentTo
    ? { label: t('onboarding.code.confirm'), ...entry.confirm }
    : { label: t('onboarding.phone.send'), onPress: form.submit, busy: form.busy };

  return (
    <Screen
      title={t('rights.number.title')}
      onBack={sentTo ? () => setSentTo('') : goBack}
      footer={<Button {...action} />}
    >
      <ScrollBody>
        <Text tone="quiet">
          {sentTo ? t('onboarding.code.hint', { phone: sentTo }) : t('rights.number.hint')}
        </Text>
        {sentTo ? (
          <CodeEntry entry={entry} resend={() => sendCodeTo(sentTo)} />
        ) : (
          <PhoneField form={form} />
        )}
      </ScrollBody>
    </Screen>
  );
}
