import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuCard } from '@/components/ui/MenuCard';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { isSelected } from '@/domain/audiences';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/useAccount';
import { saveSettings } from '@/lib/api/accounts';
import { attempt } from '@/lib/failures';
import { goBack } from '@/lib/navigation';

export default function MyRegionScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();

  function toggle(toggledId: string, isOn: boolean): void {
    const selectedMunicipalityIds = region.municipalityIds.filter((id) =>
      id === toggledId ? isOn : isSelected(user, id),
    );
    void attempt(() => saveSettings(user.id, { selectedMunicipalityIds }));
  }

  return (
    <Screen title={t('village.myRegion')} subtitle={region.name} onBack={goBack}>
      <ScrollBody>
        <Text tone="quiet">{t('village.myRegionHint')}</Text>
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
      </ScrollBody>
    </Screen>
  );
}
