import { DAY, HOUR } from '../durations';
import type { PollInput } from './calls';
import type { Poll } from './poll';

export function blankPollForm(now: number): PollInput {
  const nextFullHour = Math.ceil(now / HOUR) * HOUR;
  return { options: ['', ''], closesAt: nextFullHour + 7 * DAY };
}

export function pollFormOf({ options, closesAt }: Poll): PollInput {
  return { options: options.map((option) => option.label), closesAt };
}
