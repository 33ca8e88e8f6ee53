/**
 * Building blocks of every schema. A message is a refusal code. Optional fields are `.nullish()`,
 * because the Firebase client sends `undefined` as `null`.
 */
import * as z from 'zod';

import { lengthOf, tidy, tidyLine } from './text';

/** Safe as a document id, in a route and as a key of an object, which `constructor` is not. */
export const id = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,127}$/)
  .refine((name) => !(name in Object.prototype));

const START_OF_2100 = 4_102_444_800_000;

/** Milliseconds since 1970. */
export const moment = z.number().int().min(0).max(START_OF_2100);

/** A string that is stored unchanged. Firestore refuses a lone surrogate. */
export function verbatim(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { abort: true })
    .regex(/^\P{Cs}+$/u);
}

/** Pictures are looked up by URL, and Firestore indexes the first 1,500 bytes of a value. */
export const pictureUrl = verbatim(1500);

/** Untidied text may be this many times its limit. More is refused, as tidying it is slow. */
const UNTIDY_ALLOWANCE = 4;

function tidied(clean: (text: string) => string, maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength * UNTIDY_ALLOWANCE, { error: 'tooLong', abort: true })
    .overwrite(clean)
    .refine((text) => lengthOf(text) <= maxLength, 'tooLong');
}

/** One line of a person's text. It may be empty unless followed by `.min(1, 'required')`. */
export function line(maxLength: number): z.ZodString {
  return tidied(tidyLine, maxLength);
}

export function paragraphs(maxLength: number): z.ZodString {
  return tidied(tidy, maxLength);
}
