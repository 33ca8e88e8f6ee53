import { useState } from 'react';

import type { HomeInput } from '@/domain/accounts/signIn';
import { chooseHome, type Municipality } from '@/domain/regions';
import { municipalitiesWith } from '@/lib/api/accounts';

interface HomeCheck {
  /** The municipalities of the postal code that was checked last. */
  candidates: Municipality[];
  check: (home: HomeInput) => Promise<Municipality>;
}

export function useHomeCheck(): HomeCheck {
  const [candidates, setCandidates] = useState<Municipality[]>([]);

  async function check({ postalCode, municipalityId }: HomeInput): Promise<Municipality> {
    const found = await municipalitiesWith(postalCode);
    setCandidates(found);
    return chooseHome(found, municipalityId);
  }
  return { candidates, check };
}
