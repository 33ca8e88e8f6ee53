import { useState } from 'react';
import { SMS_CODE } from '@/domain/accounts/signIn';
import type { Refusal } from '@/domain/refusal';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { asRefusal } from '@/lib/failures';

export interface SmsCodeEntry {
  code: string;
  refusal: Refusal | undefined;
  type: (code: string) => void;
  check: (code: string) => Promise<void>;
  /** The button for a second go, after the first found no network. */
  confirm: { onPress: () => void; busy: boolean; disabled: boolean };
}

export function useSmsCode(prove: (code: string) => Promise<void>): SmsCodeEntry {
  const [code, setCode] = useState('');
  const [refusal, setRefusal] = useState<Refusal>();
  const { busy, unlessBusy } = useOneAtATime();

  function type(typed: string): void {
    setCode(typed);
    setRefusal(undefined);
  }

  function showRefusal(error: unknown): void {
    const refused = asRefusal(error);
    setRefusal(refused);
    if (refused.code === 'codeWrong') setCode('');
  }

  const check = (typed: string): Promise<void> => unlessBusy(() => prove(typed).catch(showRefusal));

  const confirm = { onPress: () => check(code), busy, disabled: code.length < SMS_CODE.digits };
  return { code, refusal, type, check, confirm };
}
