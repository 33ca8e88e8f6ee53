import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { isSelected } from '@/domain/audiences';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/useAccount';
import { saveSettings } from '@/lib/api/accounts';
import { attempt } from '@/lib/failures';

/** One switch for each municipality whose posts the resident may follow. */
export function RegionSwitches(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();

  function toggle(toggledId: string, isOn: boolean): void {
    const selectedMunicipalityIds = region.municipalityIds.filter((id) =>
      id === toggledId ? isOn : isSelected(user, id),
    );
    void attempt(() => saveSettings(user.id, { selectedMunicipalityIds }));
  }

  return (
    <MenuCard>
      {region.municipalityIds.map((id) => (
        <SwitchRow
          key={id}
          label={municipalityName(region, id)}
          value={isSelected(user, id)}
          onChange={(isOn) => toggle(id, isOn)}
          {...(id === user.homeMunicipalityId && {
            disabled: true,
            hint: t('village.homeAlwaysOn'),
          })}
        />
      ))}
    </MenuCard>
  );
}
