import type { z } from 'zod';

/** What the app and the server agree on about one call. */
export interface Contract<Schema extends z.ZodType, Result> {
  name: string;
  input: Schema;
  /** Never set: it only carries the type of the answer. */
  result?: Result;
}

/** Declares a call: `contract('castVote', schema).returning<void>()`. */
export function contract<Schema extends z.ZodType>(
  name: string,
  input: Schema,
): { returning<Result>(): Contract<Schema, Result> } {
  return { returning: () => ({ name, input }) };
}
