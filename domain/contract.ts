import type { z } from 'zod';

/**
 * The Cloud Function that serves a call. Calls share one, so that it stays warm. Reading a file
 * blocks an instance for seconds, and only the two for signing in may hold the SMS secret.
 */
export type CallService = 'api' | 'files' | 'requestCode' | 'verifyCode';

const SERVED_APART: Record<string, CallService> = {
  requestCode: 'requestCode',
  verifyCode: 'verifyCode',
  previewCalendar: 'files',
  importCalendar: 'files',
  importWasteDays: 'files',
};

const serviceOf = (name: string): CallService => SERVED_APART[name] ?? 'api';

/** What the app and the server agree on about one call. */
export interface Contract<Schema extends z.ZodType, Result, Name extends string = string> {
  name: Name;
  service: CallService;
  input: Schema;
  /** Never set: it only carries the type of the answer. */
  result?: Result;
}

/** Declares a call: `contract('castVote', schema).returning<void>()`. */
export function contract<Name extends string, Schema extends z.ZodType>(
  name: Name,
  input: Schema,
): { returning<Result>(): Contract<Schema, Result, Name> } {
  return { returning: () => ({ name, service: serviceOf(name), input }) };
}

/** A call's address after the project and region, such as `api/castVote` or `requestCode`. */
export function pathOfCall({ name }: { name: string }): string {
  return name === serviceOf(name) ? name : `${serviceOf(name)}/${name}`;
}
