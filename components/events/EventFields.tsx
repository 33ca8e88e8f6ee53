import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/forms/FormText';
import { MomentField } from '@/components/forms/MomentField';
import { RepeatFields } from '@/components/series/RepeatFields';
import { RosterFields } from '@/components/shifts/RosterFields';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { EVENT_LIMITS } from '@/domain/events/calls';
import type { ComposerPart } from '@/hooks/useComposer';
import { problemText } from '@/lib/failures';

export function EventFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const allDay = useController({ control, name: 'event.allDay' }).field;
  const start = useController({ control, name: 'event.startsAt' });
  const end = useController({ control, name: 'event.endsAt' });

  /** The end moves along, as it does in a calendar app. */
  function moveTo(startsAt: number): void {
    const duration = Math.max(end.field.value - start.field.value, 0);
    start.field.onChange(startsAt);
    end.field.onChange(startsAt + duration);
  }

  return (
    <>
      <SwitchRow label={t('events.allDay')} value={allDay.value} onChange={allDay.onChange} />
      <MomentField
        label={t('events.starts')}
        dateOnly={allDay.value}
        value={start.field.value}
        onChange={moveTo}
        error={problemText(start.fieldState.error)}
      />
      <MomentField
        label={t('events.ends')}
        dateOnly={allDay.value}
        value={end.field.value}
        onChange={end.field.onChange}
        error={problemText(end.fieldState.error)}
      />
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
