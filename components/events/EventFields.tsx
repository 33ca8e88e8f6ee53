import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { MomentField } from '@/components/forms/MomentField';
import { RepeatFields } from '@/components/series/RepeatFields';
import { RosterFields } from '@/components/shifts/RosterFields';
import { ShiftMoveField } from '@/components/shifts/ShiftMoveField';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EVENT_LIMITS } from '@/domain/events/calls';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

export function EventFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const allDay = useField(control, 'event.allDay');
  const start = useField(control, 'event.startsAt');
  const end = useField(control, 'event.endsAt');

  /** The end moves along, as it does in a calendar app. */
  function moveTo(startsAt: number): void {
    const duration = Math.max(end.value - start.value, 0);
    start.onChange(startsAt);
    end.onChange(startsAt + duration);
  }

  return (
    <>
      <SwitchRow label={t('events.allDay')} {...allDay} />
      <MomentField
        label={t('events.starts')}
        dateOnly={allDay.value}
        {...start}
        onChange={moveTo}
      />
      <MomentField label={t('events.ends')} dateOnly={allDay.value} {...end} />
      <ShiftMoveField control={control} />
      <RepeatFields control={control} />
      <FormText
        control={control}
        name="event.place"
        label={t('events.place')}
        limit={EVENT_LIMITS.place}
      />
      <FormText
        control={control}
        name="event.maxParticipants"
        label={t('events.maximum')}
        hint={t('events.maximumHint')}
        inputMode="numeric"
      />
      <RosterFields control={control} />
    </>
  );
}
