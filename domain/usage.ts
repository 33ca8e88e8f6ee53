/** How often someone did a thing that needs no call. The server counts, and the rules refuse. */
export interface Usage {
  count: number;
  /** The end of the period, after which the count starts again. */
  until: number;
}

export function countIn(usage: Usage | undefined, now: number): number {
  return usage && usage.until > now ? usage.count : 0;
}

export function afterUse(usage: Usage | undefined, period: number, now: number): Usage {
  const count = countIn(usage, now);
  return { count: count + 1, until: usage && count > 0 ? usage.until : now + period };
}
