import { router, type Href } from 'expo-router';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { useServerForm, type ServerForm } from '@/hooks/forms/useServerForm';
import { useSignUp, type SignUpAnswers } from '@/lib/stores/signUp';

/** The form of one sign-up step: it remembers the answers, checks them and moves on. */
export function useSignUpStep<Answers extends Partial<SignUpAnswers>>(
  schema: z.ZodType<Answers, Answers>,
  next: Href,
  check?: (answers: Answers) => Promise<unknown>,
): ServerForm<Answers> {
  const soFar: Partial<SignUpAnswers> = useSignUp();
  return useServerForm(schema, soFar as DefaultValues<Answers>, async (answers) => {
    useSignUp.setState(answers);
    await check?.(answers);
    router.navigate(next);
  });
}
