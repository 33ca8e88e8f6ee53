import { useState } from 'react';

import { chooseHome, type Municipality } from '@/domain/regions';
import type { HomeInput } from '@/domain/rights/calls';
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
