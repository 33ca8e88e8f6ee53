import type { Post } from '../posts/post';
import { needsHelp } from './gaps';
import type { StaffedEvent } from './shift';

/** A series is under Help once, so a date of one gets there only when that card is handed to it. */
export function isUnderHelp(event: StaffedEvent, before: Post | undefined, now: number): boolean {
  return needsHelp(event, now) && (!before?.series || before.inHelp);
}
