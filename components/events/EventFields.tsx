import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { MomentField } from '@/components/forms/MomentField';
import { ShiftMoveField } from '@/components/shifts/ShiftMoveField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EVENT_LIMITS } from '@/domain/events/event';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

/** When and where. */
export function EventFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const hasDate = useField(control, 'event.hasDate');
  const allDay = useField(control, 'event.allDay');
  const start = useField(control, 'event.startsAt');
  const end = useField(control, 'event.endsAt');

  /** The end moves along, as it does in a calendar app. */
  function moveTo(startsAt: number): void {
    const duration = Math.max(end.value - start.value, 0);
    hasDate.onChange(true);
    start.onChange(startsAt);
    end.onChange(startsAt + duration);
  }

  return (
    <>
      <MomentField
        label={t('events.starts')}
        dateOnly={allDay.value}
        isEmpty={!hasDate.value}
        {...start}
        onChange={moveTo}
      />
      {hasDate.value && <MomentField label={t('events.ends')} dateOnly={allDay.value} {...end} />}
      <SwitchRow label={t('events.allDay')} {...allDay} />
      <ShiftMoveField control={control} />
      <FormText
        control={control}
        name="event.place"
        label={t('events.place')}
        limit={EVENT_LIMITS.place}
      />
    </>
  );
}
