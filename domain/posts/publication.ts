import type { BasePost } from '../postBase/basePost';
import { hasTimes, NO_SCHEDULE, phaseAt, type Schedule } from '../postBase/schedule';
import { refuseUnless } from '../refusal';
import type { PostInput } from './calls';
import { definitionOf } from './definitions';
import type { Post } from './post';

type Publication = Partial<Pick<BasePost, 'schedule' | 'phase' | 'noComments' | 'createdAt'>>;

/** What a save makes of the choices that only a group's editors have. Unused ones are not stored. */
export function revisedPublication(
  input: PostInput,
  before: Post | undefined,
  now: number,
): Publication {
  const noComments = input.noComments ?? before?.noComments ?? false;
  const schedule = input.schedule ?? before?.schedule ?? NO_SCHEDULE;
  if (noComments || hasTimes(schedule)) {
    refuseUnless((before ?? input).authorGroupId, 'forbidden', 'authorGroupId');
  }
  if (hasTimes(schedule)) checkSchedule(schedule, input, before, now);
  return {
    ...((noComments || before?.noComments) && { noComments }),
    ...((hasTimes(schedule) || before?.schedule) && {
      schedule,
      ...advanced(schedule, before, now),
    }),
  };
}

/** A post is as old as its appearance, so that it enters the feed at the top. */
export function advanced(schedule: Schedule, before: Post | undefined, now: number): Publication {
  const phase = phaseAt(schedule, now);
  const appears = before?.phase === 'scheduled' && phase !== 'scheduled';
  return { phase, ...(appears && { createdAt: now }) };
}

/** For an input or a form. The editors' list of scheduled posts is one query, without any team's. */
export function canBeScheduled(
  edit: Pick<PostInput, 'type' | 'visibility'>,
  before: Post | undefined,
): boolean {
  return edit.visibility !== 'team' && !definitionOf(edit.type).refusesSchedule?.(edit, before);
}

/** A `publishAt` that has passed is no fault: the post may have waited in the outbox. */
function checkSchedule(
  { publishAt, showUntil }: Schedule,
  input: PostInput,
  before: Post | undefined,
  now: number,
): void {
  const [start, end] = ['schedule.publishAt', 'schedule.showUntil'];
  refuseUnless(
    canBeScheduled(input, before),
    'cannotBeScheduled',
    publishAt === null ? end : start,
  );

  const runsUntil = definitionOf(input.type).runsUntil?.(input);
  if (publishAt !== null && publishAt > now) {
    refuseUnless(!before || before.phase === 'scheduled', 'alreadyPublished', start);
    refuseUnless(publishAt < (runsUntil ?? Infinity), 'appearsTooLate', start);
  }
  if (showUntil === null) return;
  refuseUnless(
    showUntil > now || showUntil === before?.schedule?.showUntil,
    'timeNotInFuture',
    end,
  );
  refuseUnless(showUntil > (publishAt ?? 0), 'endBeforeStart', end);
  refuseUnless(showUntil >= (runsUntil ?? 0), 'endsTooEarly', end);
}
