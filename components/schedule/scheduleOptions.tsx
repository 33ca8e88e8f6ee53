import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import type { ComposerOption } from '@/components/postBase/postView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { DAY, HOUR, MINUTE } from '@/domain/durations';
import { hasTimes, type Schedule } from '@/domain/postBase/schedule';
import type { PostForm } from '@/domain/posts/form';
import { canBeScheduled } from '@/domain/posts/publication';
import { dayOf } from '@/domain/time/days';
import { periodOn } from '@/domain/time/wallClock';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { i18n } from '@/lib/i18n';
import { timeText } from './timeText';

const SUGGESTED_HOURS = { from: 8 * HOUR, until: DAY - MINUTE };
const SUGGESTED_DAYS = 30;

const isByGroup = (form: PostForm): boolean => form.authorGroupId !== null;

/** Times that are set stay in view, so that the form can say why they are refused. */
function offersTimes(form: PostForm): boolean {
  const isPossible = canBeScheduled(form, form.original ?? undefined);
  return isByGroup(form) && (isPossible || hasTimes(form.schedule));
}

/** What only a group's editors can choose. */
export const SCHEDULE_OPTIONS: ComposerOption[] = [
  {
    name: () => i18n.t('schedule.publishLater'),
    paths: ['schedule.publishAt'],
    isOffered: (form) =>
      offersTimes(form) && (!form.original || form.original.phase === 'scheduled'),
    summary: ({ schedule }) => timeText('appears', schedule.publishAt),
    Fields: (part) => <TimeFields {...part} name="publishAt" />,
  },
  {
    name: () => i18n.t('schedule.showBriefly'),
    paths: ['schedule.showUntil'],
    isOffered: offersTimes,
    summary: ({ schedule }) => timeText('ends', schedule.showUntil),
    Fields: (part) => <TimeFields {...part} name="showUntil" />,
  },
  {
    name: () => i18n.t('schedule.noComments'),
    paths: ['noComments'],
    isOffered: isByGroup,
    summary: ({ noComments }) => noComments && i18n.t('schedule.noComments'),
    Fields: CommentsSwitch,
  },
];

function TimeFields({ control, name }: ComposerPart & { name: keyof Schedule }): ReactElement {
  const { t } = useTranslation();
  const { value, ...field } = useField(control, `schedule.${name}`);
  const publishAt = useWatch({ control, name: 'schedule.publishAt' });
  const isStart = name === 'publishAt';

  function suggestion(): number {
    if (isStart) return periodOn(dayOf(Date.now(), 1), SUGGESTED_HOURS).startsAt;
    return periodOn(dayOf(Math.max(publishAt ?? 0, Date.now()), SUGGESTED_DAYS), SUGGESTED_HOURS)
      .endsAt;
  }

  return (
    <>
      <SwitchRow
        label={t(isStart ? 'schedule.publishLater' : 'schedule.showBriefly')}
        value={value !== null}
        onChange={(isOn) => field.onChange(isOn ? suggestion() : null)}
      />
      {value !== null && (
        <MomentField
          {...field}
          value={value}
          label={t(`schedule.${name}`)}
          hint={t(`schedule.${name}Hint`)}
        />
      )}
    </>
  );
}

function CommentsSwitch({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  return <SwitchRow label={t('schedule.noComments')} {...useField(control, 'noComments')} />;
}
