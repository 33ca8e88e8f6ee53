import type { Step } from './plan';

/** A commit holds 10 MiB, index entries included. With those, a post takes less than 50 kB. */
export const POSTS_A_COMMIT = 200;

/** The search entries for so many letters take as much room as a post. */
const LETTERS_A_POST = 100;

/** Splits an import into commits that fit. Of each title, one date a commit gets search entries. */
export function inCommits(steps: Step[]): Step[][] {
  const commits: Step[][] = [];
  let room = 0;
  for (const step of steps) {
    const { title, description, place } = step.date;
    const whenIndexed = 1 + Math.round(`${title}${description}${place}`.length / LETTERS_A_POST);
    const current = commits.at(-1);
    const size = current?.some(({ date }) => date.title === title) ? 1 : whenIndexed;
    if (current && size <= room) {
      current.push(step);
      room -= size;
    } else {
      commits.push([step]);
      room = POSTS_A_COMMIT - whenIndexed;
    }
  }
  return commits;
}
