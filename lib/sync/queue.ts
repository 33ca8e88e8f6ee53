/** Runs work one piece at a time, in the order given. A failure does not hold up what follows. */
export function createQueue(): (work: () => Promise<void>) => Promise<void> {
  let last = Promise.resolve();
  return (work) => (last = last.then(work, work));
}
