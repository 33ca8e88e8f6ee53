/** Only the types of the calls, so that making one loads no schema. */
import type { z } from 'zod';
import type { Contract } from '@/domain/contract';

type Declared = typeof import('@/domain/accounts/calls') &
  typeof import('@/domain/accounts/changes') &
  typeof import('@/domain/accounts/signIn') &
  typeof import('@/domain/calendarImport/calls') &
  typeof import('@/domain/calendars/calls') &
  typeof import('@/domain/chat/calls') &
  typeof import('@/domain/comments/comment') &
  typeof import('@/domain/events/calls') &
  typeof import('@/domain/events/rollCall') &
  typeof import('@/domain/groups/calls') &
  typeof import('@/domain/groups/figures') &
  typeof import('@/domain/groups/invitation') &
  typeof import('@/domain/market/loan') &
  typeof import('@/domain/market/watch') &
  typeof import('@/domain/moderation/calls') &
  typeof import('@/domain/news/calls') &
  typeof import('@/domain/notifications/calls') &
  typeof import('@/domain/polls/calls') &
  typeof import('@/domain/posts/calls') &
  typeof import('@/domain/posts/pins') &
  typeof import('@/domain/posts/thanks') &
  typeof import('@/domain/privacy/calls') &
  typeof import('@/domain/search/calls') &
  typeof import('@/domain/series/calls') &
  typeof import('@/domain/shifts/calls') &
  typeof import('@/domain/waste/calls') &
  typeof import('@/domain/website/calls');

type AnyContract = Extract<Declared[keyof Declared], Contract<z.ZodType, unknown>>;
type Contracts = { [One in AnyContract as One['name']]: One };

export type CallName = keyof Contracts;
export type InputOf<Name extends CallName> = z.input<Contracts[Name]['input']>;
export type ResultOf<Name extends CallName> =
  Contracts[Name] extends Contract<z.ZodType, infer Result> ? Result : never;
