/** "Publish on" and "Show until". Outside these times only the group's editors read a post. */

export interface Schedule {
  publishAt: number | null;
  showUntil: number | null;
}

export const NO_SCHEDULE: Schedule = { publishAt: null, showUntil: null };

export const UNLISTED_PHASES = ['scheduled', 'ended'] as const;
export type Phase = 'shown' | (typeof UNLISTED_PHASES)[number];

export function hasTimes({ publishAt, showUntil }: Schedule): boolean {
  return publishAt !== null || showUntil !== null;
}

export function phaseAt({ publishAt, showUntil }: Schedule, now: number): Phase {
  if (now < (publishAt ?? 0)) return 'scheduled';
  return now < (showUntil ?? Infinity) ? 'shown' : 'ended';
}

export function isUnlisted({ phase = 'shown' }: { phase?: Phase }): boolean {
  return phase !== 'shown';
}
