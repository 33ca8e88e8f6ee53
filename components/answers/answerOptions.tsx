import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import type { ComposerOption } from '@/components/postBase/postView';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { isForGroups } from '@/domain/accounts/audiences';
import { DAY } from '@/domain/durations';
import { EVENT_LIMITS } from '@/domain/events/event';
import { dayOf } from '@/domain/time/days';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { i18n } from '@/lib/i18n';
import { answerByText, guestCountOptions, guestsText } from '@/lib/i18n/answers';

const OFFERED_GUEST_COUNTS = [0, 1, 2, 4, EVENT_LIMITS.extraGuests];

export const ANSWER_OPTIONS: ComposerOption[] = [
  {
    name: () => i18n.t('answers.answerBy'),
    paths: ['event.answerDaysBefore'],
    isOffered: ({ event }) => event.hasDate,
    summary: ({ event }) => answerByText(event),
    Fields: AnswerByFields,
  },
  {
    name: () => i18n.t('answers.extraGuests'),
    paths: ['event.maxExtraGuests'],
    summary: ({ event }) => guestsText(event.maxExtraGuests),
    Fields: ExtraGuestsField,
  },
  {
    name: () => i18n.t('answers.everyoneComes'),
    paths: ['event.everyoneComes'],
    isOffered: ({ authorGroupId, visibility, event }) =>
      event.everyoneComes || !!authorGroupId || isForGroups(visibility),
    summary: ({ event }) => event.everyoneComes && i18n.t('answers.everyoneComes'),
    Fields: EveryoneComesField,
  },
];

function AnswerByFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: startsAt } = useField(control, 'event.startsAt');
  const { value: days, onChange, error } = useField(control, 'event.answerDaysBefore');
  return (
    <>
      <SwitchRow
        label={t('answers.answerBy')}
        value={days !== null}
        onChange={(isOn) => onChange(isOn ? 1 : null)}
      />
      {days !== null && (
        <MomentField
          dateOnly
          label={t('answers.lastDay')}
          hint={t('answers.answerByHint')}
          error={error}
          value={dayOf(startsAt, -days)}
          onChange={(day) => onChange(Math.round((dayOf(startsAt) - dayOf(day)) / DAY))}
        />
      )}
    </>
  );
}

function ExtraGuestsField({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const field = useField(control, 'event.maxExtraGuests');
  const options = guestCountOptions(EVENT_LIMITS.extraGuests).filter(
    ({ value }) => value === field.value || OFFERED_GUEST_COUNTS.includes(value),
  );
  return <ChoiceChips label={t('answers.allowGuests')} options={options} {...field} />;
}

function EveryoneComesField({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const field = useField(control, 'event.everyoneComes');
  return (
    <SwitchRow
      label={t('answers.everyoneComes')}
      hint={t('answers.everyoneComesHint')}
      {...field}
    />
  );
}
