import type { ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { usualRepeat } from '@/domain/series/form';
import { fittedRhythm } from '@/domain/series/rhythm';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { problemText } from '@/lib/failures';
import { rhythmOptions, summariseSeries } from '@/lib/i18n/rhythms';

/** One switch, until the author wants the event to repeat. */
export function RepeatFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const first = useWatch({ control, name: 'event.startsAt' });
  const { value: repeat, onChange } = useField(control, 'repeat');
  const problem = useFormState({ control }).errors.repeat?.until;

  return (
    <>
      <SwitchRow
        label={t('series.repeats')}
        value={!!repeat}
        onChange={(isOn) => onChange(isOn ? usualRepeat(first) : null)}
      />
      {repeat && (
        <>
          <ChoiceChips
            label={t('series.howOften')}
            options={rhythmOptions(first)}
            value={fittedRhythm(repeat.rhythm, first)}
            onChange={(rhythm) => onChange({ ...repeat, rhythm })}
          />
          <MomentField
            dateOnly
            label={t('series.until')}
            value={repeat.until}
            onChange={(until) => onChange({ ...repeat, until })}
            hint={summariseSeries(first, repeat)}
            error={problemText(problem)}
          />
        </>
      )}
    </>
  );
}
