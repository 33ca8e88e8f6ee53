import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LegalRow } from '@/components/legal/LegalRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { MenuRow } from '@/components/ui/MenuRow';
import { formatNumber } from '@/domain/accounts/phoneNumber';
import { dotted } from '@/domain/dotted';
import { useAccount } from '@/hooks/account/useAccount';
import { homeLabel } from '@/lib/i18n/names';
import { ExportRow } from './ExportRow';

export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const { user, region } = useAccount();
  return (
    <MenuCard>
      <MenuRow
        icon="home-outline"
        tone="teal"
        label={t('account.move.title')}
        hint={dotted(user.postalCode, homeLabel(region, user.homeMunicipalityId))}
        onPress={() => router.navigate('/settings/move')}
      />
      <MenuRow
        icon="call-outline"
        label={t('account.number.title')}
        hint={user.phone === null ? t('account.number.none') : formatNumber(user.phone)}
        onPress={() => router.navigate('/settings/number')}
      />
      <MenuRow
        icon="phone-portrait-outline"
        tone="info"
        label={t('account.devices.title')}
        value={String(Object.keys(user.sessions).length)}
        onPress={() => router.navigate('/settings/devices')}
      />
      <ExportRow />
      <LegalRow />
      <MenuRow
        icon="trash-outline"
        tone="danger"
        label={t('account.deletion.title')}
        onPress={() => router.navigate('/settings/delete')}
      />
    </MenuCard>
  );
}
