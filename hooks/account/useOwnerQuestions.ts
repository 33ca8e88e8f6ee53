import { useState } from 'react';
import { ownerAnswers, type OwnerAnswers } from '@/domain/accounts/signIn';
import { isRefusal, type Refusal } from '@/domain/refusal';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { replyWithProvenCode } from '@/lib/session/onboarding';

/** The server does not say which answer was wrong, so its refusal belongs to neither field. */
export function useOwnerQuestions(): { form: ServerForm<OwnerAnswers>; refusal?: Refusal } {
  const [refusal, setRefusal] = useState<Refusal>();
  const form = useServerForm(ownerAnswers, { lastName: '', postalCode: '' }, (answers) =>
    replyWithProvenCode({ answers }).catch((error: unknown) => {
      if (!isRefusal(error, 'answersWrong', 'answersUsedUp')) throw error;
      setRefusal(error);
    }),
  );
  return { form, refusal };
}
