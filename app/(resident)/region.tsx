import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { RegionSwitches } from '@/components/village/RegionSwitches';
import { useAccount } from '@/hooks/account/useAccount';
import { goBack } from '@/lib/navigation';

export default function MyRegionScreen(): ReactElement {
  const { t } = useTranslation();
  const { region } = useAccount();
  return (
    <Screen title={t('village.myRegion')} subtitle={region.name} onBack={goBack}>
      <ScrollBody>
        <Text tone="quiet">{t('village.myRegionHint')}</Text>
        <RegionSwitches />
      </ScrollBody>
    </Screen>
  );
}
