import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import type { DeviceSession } from '@/domain/accounts/user';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  session: DeviceSession;
  isThisDevice?: boolean;
}

export function DeviceRow({ session, isThisDevice }: Props): ReactElement {
  const { t } = useTranslation();
  const since = t('account.devices.since', { date: formatMoment(session.signedInAt, 'date') });
  const used = t('account.devices.used', { date: formatMoment(session.activeAt, 'date') });
  const showsUse = !isThisDevice && session.activeAt > session.signedInAt;
  return (
    <ListRow
      leading={<IconTile icon="phone-portrait-outline" tone={isThisDevice ? 'success' : 'info'} />}
      title={session.device ?? t('account.devices.unnamed')}
      subtitle={showsUse ? `${since}\n${used}` : since}
    />
  );
}
