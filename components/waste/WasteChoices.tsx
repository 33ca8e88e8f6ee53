import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { MultiChoiceChips } from '@/components/ui/MultiChoiceChips';
import type { WasteChoice } from '@/domain/accounts/user';
import { kindsIn, type WasteZone } from '@/domain/waste/zone';
import { useAccount } from '@/hooks/account/useAccount';
import { saveSettings } from '@/lib/api/accounts';
import { attempt } from '@/lib/failures';

interface Props {
  zones: WasteZone[];
  zone: WasteZone | undefined;
}

export function WasteChoices({ zones, zone }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const mutedKinds = user.waste?.mutedKinds ?? [];
  const kinds = kindsIn(zone?.pickups ?? []);
  const allBut = (some: string[]): string[] => kinds.filter((kind) => !some.includes(kind));
  const save = (waste: WasteChoice | null): Promise<boolean> =>
    attempt(() => saveSettings(user.id, { waste }));

  return (
    <>
      <ChoiceChips<string | null>
        label={t('waste.zone')}
        hint={zone ? undefined : t('waste.invitation')}
        options={[
          ...zones.map(({ id, name }) => ({ value: id, label: name })),
          ...(zone ? [{ value: null, label: t('waste.noZone') }] : []),
        ]}
        value={zone?.id}
        onChange={(zoneId) => save(zoneId ? { zoneId, mutedKinds } : null)}
      />
      {zone && kinds.length > 0 && (
        <MultiChoiceChips
          label={t('waste.kinds')}
          options={kinds.map((kind) => ({ value: kind, label: kind }))}
          value={allBut(mutedKinds)}
          onChange={(wanted) => save({ zoneId: zone.id, mutedKinds: allBut(wanted) })}
        />
      )}
    </>
  );
}
