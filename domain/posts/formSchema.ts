import * as z from 'zod';
import type { Account } from '../accounts/user';
import { Refusal } from '../refusal';
import { addressingOf } from './addressing';
import { postInput, type PostInput } from './calls';
import { definitionOf } from './definitions';
import { postInputOf, type PostForm } from './form';
import type { Post } from './post';

/** Holds the form to the very rules that the server applies, each problem at its field. */
export function postFormSchema(
  account: Account,
  original: Post | null,
  now: () => number,
): z.ZodType<PostInput, PostForm> {
  const before = original ?? undefined;
  const checked = postInput.superRefine((input, context) => {
    orIssue(context, () => definitionOf(input.type).checkInput?.(input, before));
    orIssue(context, () => definitionOf(input.type).revise(input, before, now()));
    orIssue(context, () => addressingOf(input, before, account));
  });
  return z
    .custom<PostForm>()
    .transform((form, context) => orIssue(context, () => postInputOf('draft', form)))
    .pipe(checked);
}

function orIssue<Result>(context: Pick<z.RefinementCtx, 'addIssue'>, rule: () => Result): Result {
  try {
    return rule();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const path = String(error.details.field ?? 'type').split('.');
    context.addIssue({ code: 'custom', message: error.code, path });
    return z.NEVER;
  }
}
