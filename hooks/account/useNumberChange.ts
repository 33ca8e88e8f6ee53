import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { phoneOnly } from '@/domain/accounts/signIn';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { requestCode } from '@/lib/api/accounts';
import { changeNumber } from '@/lib/api/privacy';
import { currentLanguage } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';
import { useSmsCode, type SmsCodeEntry } from './useSmsCode';

interface NumberChange {
  form: ServerForm<{ phone: string }>;
  /** Empty until a code has been sent. */
  sentTo: string;
  entry: SmsCodeEntry;
  resend: () => Promise<void>;
  startOver: () => void;
}

/** Asks for a new number, then for the code that proves it. */
export function useNumberChange(): NumberChange {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const [sentTo, setSentTo] = useState('');

  async function sendCode(phone: string): Promise<void> {
    await requestCode({ phone, language: currentLanguage() });
    setSentTo(phone);
  }

  const form = useServerForm(phoneOnly, { phone: '' }, ({ phone }) => sendCode(phone));
  const entry = useSmsCode(async (code) => {
    await changeNumber(sentTo, code);
    showToast(t('account.number.done'), 'success');
    closeScreen();
  });

  function startOver(): void {
    entry.type('');
    setSentTo('');
  }

  return { form, sentTo, entry, resend: () => sendCode(sentTo), startOver };
}
