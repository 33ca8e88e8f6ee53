import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Row';
import { StatusPill } from '@/components/ui/StatusPill';
import { stateOfAlert, type Alert } from '@/domain/news/alert';
import { useNow } from '@/hooks/ui/useNow';
import { formatMoment } from '@/lib/i18n/dates';

const LOOKS = {
  inForce: { tone: 'danger', icon: 'warning' },
  allClear: { tone: 'success', icon: 'checkmark-circle' },
  ended: { tone: 'neutral', icon: 'time-outline' },
} as const;

export function AlertStatus({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const state = stateOfAlert(alert, useNow(alert.endsAt));
  const moment = formatMoment(alert.endsAt, 'dayAndTime');
  return (
    <Row>
      <StatusPill {...LOOKS[state]} label={t(`official.${state}`, { moment })} />
    </Row>
  );
}
