import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { MenuCard } from '@/components/ui/MenuCard';
import { Row } from '@/components/ui/Row';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { isSelected } from '@/domain/accounts/audiences';
import { municipalityOf } from '@/domain/accounts/user';
import { municipalityName } from '@/domain/regions';
import { useAccount } from '@/hooks/account/useAccount';
import { saveSettings } from '@/lib/api/accounts';
import { attempt } from '@/lib/failures';

/** One switch for each municipality whose posts the resident may follow. */
export function RegionSwitches(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();

  const homeId = municipalityOf(user);
  const homeFirst = [...new Set([homeId, ...region.municipalityIds])];

  function select(isWanted: (id: string) => boolean): void {
    const selectedMunicipalityIds = region.municipalityIds.filter(isWanted);
    void attempt(() => saveSettings(user.id, { selectedMunicipalityIds }));
  }

  return (
    <>
      <Row wrap>
        <Chip icon="map-outline" label={t('village.allOn')} onPress={() => select(() => true)} />
        <Chip
          icon="home-outline"
          label={t('village.onlyHome')}
          onPress={() => select((id) => id === homeId)}
        />
      </Row>
      <MenuCard>
        {homeFirst.map((id) => (
          <SwitchRow
            key={id}
            label={municipalityName(region, id)}
            value={isSelected(user, id)}
            onChange={(isOn) => select((one) => (one === id ? isOn : isSelected(user, one)))}
            {...(id === homeId && {
              disabled: true,
              hint: t('village.homeAlwaysOn'),
            })}
          />
        ))}
      </MenuCard>
    </>
  );
}
