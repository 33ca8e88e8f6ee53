import { useEffect } from 'react';
import { speak } from '@/lib/device/speech';

/** Speaks a text when it appears or changes, as a live region would if iOS had them. */
export function useSpoken(text: string | false | undefined): void {
  useEffect(() => {
    if (text) speak(text);
  }, [text]);
}
