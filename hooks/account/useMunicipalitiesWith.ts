import { useEffect, useState } from 'react';
import { postalCode } from '@/domain/accounts/signIn';
import type { Municipality } from '@/domain/regions';
import { municipalitiesWith } from '@/lib/api/accounts';
import { inBackground } from '@/lib/failures';

const DIGITS = 4;

/** Looks a postal code up as soon as it is typed, and again if the choice is asked for. */
export function useMunicipalitiesWith(typed: string, mustChoose: boolean): Municipality[] {
  const code = postalCode.safeParse(typed).data ?? '';
  const [found, setFound] = useState(new Map<string, Municipality[]>());
  useEffect(() => {
    if (code.length < DIGITS) return;
    const keep = (answer: Municipality[]) => setFound((all) => new Map(all).set(code, answer));
    inBackground(municipalitiesWith(code).then(keep));
  }, [code, mustChoose]);
  return found.get(code) ?? [];
}
