import { useMemo } from 'react';
import { municipalityOf } from '@/domain/accounts/user';
import { dayOf } from '@/domain/time/days';
import { collectionDays, type CollectionDay, type WasteZone } from '@/domain/waste/zone';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList, type Live } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { wasteZonesSource } from '@/lib/api/waste';

interface WasteDays {
  zones: Live<WasteZone>;
  /** Undefined until one is chosen, and again after its deletion or a move. */
  zone: WasteZone | undefined;
  days: CollectionDay[];
  today: number;
}

/** The zones of the person's home, and the coming collections that they have chosen. */
export function useWasteDays(): WasteDays {
  const { user } = useAccount();
  const { regionId, waste } = user;
  const today = dayOf(useNow());
  const zones = useLiveList(wasteZonesSource(regionId, municipalityOf(user)));
  const zone = zones.rows.find(({ id }) => id === waste?.zoneId);
  const days = useMemo(
    () => (zone ? collectionDays(zone, today, waste?.mutedKinds) : []),
    [zone, today, waste],
  );
  return { zones, zone, days, today };
}
