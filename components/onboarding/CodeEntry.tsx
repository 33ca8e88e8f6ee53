import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { Text } from '@/components/ui/Text';
import { SECOND } from '@/domain/durations';
import type { SmsCodeEntry } from '@/hooks/account/useSmsCode';
import { useAction } from '@/hooks/actions/useAction';
import { refusalText } from '@/lib/failures';

const SECONDS_BEFORE_RESEND = 30;

interface Props {
  entry: SmsCodeEntry;
  resend: () => Promise<void>;
  /** Only a number with an account got the SMS. */
  isRationed: boolean;
}

export function CodeEntry({ entry, resend, isRationed }: Props): ReactElement {
  const { t } = useTranslation();
  const { code, refusal, type, check } = entry;
  const [seconds, setSeconds] = useState(SECONDS_BEFORE_RESEND);
  const sendAgain = useAction(async () => {
    await resend();
    type('');
    setSeconds(SECONDS_BEFORE_RESEND);
  });

  useEffect(() => {
    const timer = setTimeout(() => setSeconds(Math.max(seconds - 1, 0)), SECOND);
    return () => clearTimeout(timer);
  }, [seconds]);

  return (
    <>
      {isRationed && (
        <Banner
          tone="warm"
          icon="hourglass-outline"
          title={t('onboarding.code.rationed')}
          hint={t('onboarding.code.rationedHint')}
        />
      )}
      <CodeField
        label={t('onboarding.code.label')}
        error={refusal && refusalText(refusal.code, refusal.details)}
        value={code}
        onChangeText={type}
        onComplete={check}
      />
      {seconds > 0 ? (
        <Text tone="quiet" centered>
          {t('onboarding.code.resendIn', { seconds })}
        </Text>
      ) : (
        <Button
          variant="quiet"
          label={t('onboarding.code.resend')}
          busy={sendAgain.busy}
          onPress={sendAgain.run}
        />
      )}
    </>
  );
}
