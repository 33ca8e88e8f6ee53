import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Absence } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import { daySpan, reason } from '@/domain/events/calls';
import { EVENT_LIMITS } from '@/domain/events/event';
import { dayOf, DAYS_A_WEEK, lastMomentOf } from '@/domain/time/days';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useField } from '@/hooks/forms/useField';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useNow } from '@/hooks/ui/useNow';
import { declineSpan, endAbsence } from '@/lib/api/attendance';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { showToast } from '@/lib/stores/toast';
import { DaySpanFields } from './DaySpanFields';

const awayForm = z.object({ span: daySpan, reason });

export function AwayChip(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Chip icon="airplane-outline" label={t('answers.away.title')} onPress={() => setOpen(true)} />
      {isOpen && <AwaySheet onClose={() => setOpen(false)} />}
    </>
  );
}

function AwaySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { absences = [] } = useAccount().user;
  const nextWeek = { from: dayOf(now, 1), until: dayOf(now, DAYS_A_WEEK) };
  const form = useServerForm(awayForm, { span: nextWeek, reason: '' }, async (typed) => {
    const dates = await declineSpan({ ...typed.span, reason: typed.reason });
    onClose();
    showToast(dates > 0 ? t('answers.series.declined', { dates }) : t('answers.away.noted'));
  });
  const span = useField(form.control, 'span');
  return (
    <Sheet visible title={t('answers.away.title')} onClose={onClose}>
      <Text tone="quiet">{t('answers.away.hint')}</Text>
      {absences.length > 0 && (
        <MenuCard>
          {absences.map((absence) => (
            <AbsenceRow key={`${absence.startsAt}-${absence.endsAt}`} absence={absence} />
          ))}
        </MenuCard>
      )}
      <DaySpanFields {...span} />
      <FormText
        control={form.control}
        name="reason"
        label={t('answers.reason')}
        hint={t('answers.reasonHint')}
        limit={EVENT_LIMITS.reason}
      />
      <Button label={t('answers.away.confirm')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}

function AbsenceRow({ absence }: { absence: Absence }): ReactElement {
  const { t } = useTranslation();
  const days = formatTimes({ ...absence, allDay: true }, useNow());
  const remove = useAction(
    () => endAbsence({ from: absence.startsAt, until: lastMomentOf(absence) }),
    {
      title: t('answers.away.removeQuestion'),
      message: t('answers.away.removeHint'),
      confirmLabel: t('answers.away.remove'),
    },
  );
  return (
    <ListRow
      title={days}
      subtitle={absence.reason || undefined}
      trailing={
        <IconButton
          icon="trash-outline"
          label={dotted(t('answers.away.remove'), days)}
          disabled={remove.busy}
          onPress={() => remove.run()}
        />
      }
    />
  );
}
