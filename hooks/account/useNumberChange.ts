import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSameNumber } from '@/domain/accounts/phoneNumber';
import { phoneOnly } from '@/domain/accounts/signIn';
import { isRefusal, refuseUnless } from '@/domain/refusal';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { requestCode } from '@/lib/api/accounts';
import { changeNumber } from '@/lib/api/privacy';
import { currentLanguage } from '@/lib/i18n';
import { ensureOwnSession } from '@/lib/session/session';
import { confirm } from '@/lib/stores/dialog';
import { showToast } from '@/lib/stores/toast';
import { useAccount } from './useAccount';
import { useSmsCode, type SmsCodeEntry } from './useSmsCode';

interface NumberChange {
  form: ServerForm<{ phone: string }>;
  /** Empty until a code has been sent. */
  sentTo: string;
  isRationed: boolean;
  entry: SmsCodeEntry;
  resend: () => Promise<void>;
  startOver: () => void;
}

/** Asks for a new number, then for the code that proves it. */
export function useNumberChange(): NumberChange {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { user } = useAccount();
  const [sentTo, setSentTo] = useState('');
  const [isRationed, setRationed] = useState(false);

  async function sendCode(phone: string): Promise<void> {
    refuseUnless(!user.phone || !isSameNumber(phone, user.phone), 'sameNumber', 'phone');
    const answer = await requestCode({ phone, language: currentLanguage() });
    setRationed(answer.isRationed);
    setSentTo(phone);
  }

  const mayTakeOver = (): Promise<boolean> =>
    confirm({
      title: t('account.number.takeOver'),
      message: `${t('refusals.numberTaken')} ${t('account.number.takeOverHint')}`,
      confirmLabel: t('account.number.takeOverConfirm'),
    });

  const form = useServerForm(phoneOnly, { phone: '' }, ({ phone }) => sendCode(phone));
  const entry = useSmsCode(async (code) => {
    await ensureOwnSession();
    await changeNumber(sentTo, code).catch(async (error: unknown) => {
      if (!isRefusal(error, 'numberTaken') || !(await mayTakeOver())) throw error;
      await changeNumber(sentTo, code, true);
    });
    showToast(t('account.number.done'), 'success');
    closeScreen();
  });

  function startOver(): void {
    entry.type('');
    setSentTo('');
  }

  return { form, sentTo, isRationed, entry, resend: () => sendCode(sentTo), startOver };
}
