import { useEffect, useState } from 'react';
import { MINUTE } from '@/domain/durations';

/** The time, fresh every minute, and at `deadline` where something changes then. */
export function useNow(deadline = 0): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const wait = deadline > now ? Math.min(deadline - Date.now(), MINUTE) : MINUTE;
    const timer = setTimeout(() => setNow(Math.max(Date.now(), now + 1)), wait);
    return () => clearTimeout(timer);
  }, [now, deadline]);
  return now;
}
