import { useEffect, useState } from 'react';

const TYPING_PAUSE = 250;

/** The text as it stood when typing last paused, so that the server is not asked at each letter. */
export function useDebouncedText(typed: string): string {
  const [paused, setPaused] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(typed), TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [typed]);
  return paused;
}
