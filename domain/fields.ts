/**
 * Building blocks of every schema. A message is a refusal code. Optional fields are `.nullish()`,
 * because the Firebase client sends `undefined` as `null`.
 */
import { z } from 'zod';

import { lengthOf, tidy, tidyLine } from './text';

/** Safe as a document id and in a route. */
export const id = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

const START_OF_2100 = 4_102_444_800_000;

/** Milliseconds since 1970. */
export const moment = z.number().int().min(0).max(START_OF_2100);

export const pictureUrl = z.string().min(1).max(2000);

function tidied(clean: (text: string) => string, maxLength: number): z.ZodString {
  return z
    .string()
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
