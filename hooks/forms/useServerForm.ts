import { zodResolver } from '@hookform/resolvers/zod';
import {
  get,
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import type { z } from 'zod';
import { Refusal } from '@/domain/refusal';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { attempt } from '@/lib/failures';

export interface ServerForm<Form extends FieldValues> {
  control: Control<Form, unknown, FieldValues>;
  submit: () => Promise<unknown>;
  focus: (name: FieldPath<Form>) => void;
  busy: boolean;
}

/** A form whose answer needs the server. A refusal that names a field shows beside that field. */
export function useServerForm<Form extends FieldValues, Answer extends FieldValues>(
  schema: z.ZodType<Answer, Form>,
  defaultValues: NoInfer<DefaultValues<Form>>,
  send: (answer: Answer) => Promise<unknown>,
): ServerForm<Form> {
  const form = useForm<Form, unknown, Answer>({ defaultValues, resolver: zodResolver(schema) });

  const { busy, unlessBusy } = useOneAtATime();

  function showAtField(error: unknown): void {
    const field = error instanceof Refusal && String(error.details.field);
    if (!field || get(form.getValues(), field) === undefined) throw error;
    form.setError(field as FieldPath<Form>, { message: (error as Refusal).code });
  }

  const submit = form.handleSubmit((answer) => attempt(() => send(answer).catch(showAtField)));
  return {
    control: form.control,
    submit: () => unlessBusy(submit),
    focus: form.setFocus,
    busy,
  };
}
