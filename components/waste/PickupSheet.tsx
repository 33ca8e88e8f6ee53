import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { pickupDays, type KindOfZone } from '@/domain/waste/calls';
import type { Pickup } from '@/domain/waste/zone';
import { useAction } from '@/hooks/actions/useAction';
import { useField } from '@/hooks/forms/useField';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { saveWasteKind } from '@/lib/api/waste';
import { formatMoment } from '@/lib/i18n/dates';

interface Props {
  target: KindOfZone;
  pickup: Pickup;
  onClose: () => void;
}

/** Moves one collection to another day, or drops it. */
export function PickupSheet({ target, pickup: { kind, ...days }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const without = { ...target, remove: [days.day] };
  const form = useServerForm(pickupDays, days, (moved) =>
    saveWasteKind({ ...without, add: [moved] }).then(onClose),
  );
  const day = useField(form.control, 'day');
  const lastDay = useField(form.control, 'lastDay');
  const removal = useAction(() => saveWasteKind(without).then(onClose));
  return (
    <Sheet visible title={`${kind}, ${formatMoment(days.day, 'date')}`} onClose={onClose}>
      <MomentField
        {...day}
        dateOnly
        label={t('wasteDates.moveTo')}
        hint={formatMoment(day.value, 'longWeekday')}
      />
      {!!lastDay.value && (
        <MomentField {...lastDay} value={lastDay.value} dateOnly label={t('series.until')} />
      )}
      <Button label={t('groups.save')} busy={form.busy} onPress={form.submit} />
      <Button
        variant="danger"
        label={t('wasteDates.remove')}
        busy={removal.busy}
        onPress={removal.run}
      />
    </Sheet>
  );
}
