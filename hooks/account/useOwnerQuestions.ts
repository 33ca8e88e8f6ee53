import { dequal } from 'dequal';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ownerAnswers, type OwnerAnswers } from '@/domain/accounts/signIn';
import { isRefusal, type Refusal } from '@/domain/refusal';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { replyWithProvenCode } from '@/lib/session/onboarding';

/** The server does not say which answer was wrong, so its refusal belongs to neither field. */
export function useOwnerQuestions(): { form: ServerForm<OwnerAnswers>; refusal?: Refusal } {
  const [refused, setRefused] = useState<{ answers: OwnerAnswers; refusal: Refusal }>();
  const form = useServerForm(ownerAnswers, { lastName: '', postalCode: '' }, async (answers) => {
    // Tries are few: the keyboard must not hide a refusal, nor a second tap use another up.
    Keyboard.dismiss();
    if (dequal(answers, refused?.answers)) return;
    await replyWithProvenCode({ answers }).catch((error: unknown) => {
      if (!isRefusal(error, 'answersWrong', 'answersUsedUp')) throw error;
      setRefused({ answers, refusal: error });
    });
  });
  return { form, refusal: refused?.refusal };
}
