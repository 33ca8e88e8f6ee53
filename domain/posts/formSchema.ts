import * as z from 'zod';
import type { Account } from '../accounts/user';
import { Refusal, refuseUnless } from '../refusal';
import { addressingOf } from './addressing';
import { postInput, type PostInput } from './calls';
import { definitionOf } from './definitions';
import { postInputOf, type PostForm } from './form';
import type { Post } from './post';
import { revisedPublication } from './publication';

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
    orIssue(context, () => revisedPublication(input, before, now()));
    orIssue(context, () => checkNewStart(input, before, now()));
  });
  return z
    .custom<PostForm>()
    .transform((form, context) => orIssue(context, () => postInputOf('draft', form)))
    .pipe(checked);
}

/** The server would publish at once, but in the form a time that has passed is a slip. */
function checkNewStart({ schedule }: PostInput, before: Post | undefined, now: number): void {
  const publishAt = schedule?.publishAt;
  if (!publishAt || publishAt === before?.schedule?.publishAt) return;
  refuseUnless(publishAt > now, 'timeNotInFuture', 'schedule.publishAt');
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
