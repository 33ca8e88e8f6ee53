export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A wait that doubles with each failure, up to `longest`. */
export function backOff(failures: number, first: number, longest: number): number {
  return Math.min(first * 2 ** failures, longest);
}

/** Stops waiting for a service that hangs. The work itself may still finish. */
export function withDeadline<Result>(work: Promise<Result>, duration: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error(`No answer in ${duration} ms`)), duration);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
