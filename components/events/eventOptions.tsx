import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ANSWER_OPTIONS } from '@/components/answers/answerOptions';
import { FormText } from '@/components/forms/FormText';
import type { ComposerOption } from '@/components/postBase/postView';
import { RepeatFields } from '@/components/series/RepeatFields';
import { RosterFields } from '@/components/shifts/RosterFields';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { i18n } from '@/lib/i18n';
import { formatRhythm } from '@/lib/i18n/rhythms';

export const EVENT_OPTIONS: ComposerOption[] = [
  {
    name: () => i18n.t('series.repeats'),
    paths: ['repeat'],
    isOffered: ({ original, event }) => !original && event.hasDate,
    summary: ({ repeat, event }) => repeat && formatRhythm(repeat.rhythm, event.startsAt),
    Fields: RepeatFields,
  },
  {
    name: () => i18n.t('events.maximum'),
    paths: ['event.maxParticipants'],
    summary: ({ event: { maxParticipants: value } }) =>
      value.trim() && i18n.t('composer.setTo', { option: i18n.t('events.maximum'), value }),
    Fields: MaximumField,
  },
  ...ANSWER_OPTIONS,
  {
    name: () => i18n.t('shifts.ask'),
    paths: ['event.shifts'],
    summary: ({ event }) => event.shifts.length > 0 && i18n.t('shifts.ask'),
    Fields: RosterFields,
  },
];

function MaximumField({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  return (
    <FormText
      control={control}
      name="event.maxParticipants"
      label={t('events.maximum')}
      hint={t('events.maximumHint')}
      inputMode="numeric"
    />
  );
}
