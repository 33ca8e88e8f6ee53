import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormText } from '@/components/forms/FormText';
import { MomentField } from '@/components/forms/MomentField';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { HOUR } from '@/domain/durations';
import { POLL_LIMITS } from '@/domain/polls/calls';
import { suggestedDate } from '@/domain/polls/datePoll';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { useNow } from '@/hooks/ui/useNow';
import { problemText } from '@/lib/failures';
import { i18n } from '@/lib/i18n';

const DURATIONS = [0, 1, 2, 3, 4, 8].map((hours) => hours * HOUR);

/** The dates so far, and always an empty one after them. */
export function DatePollFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { value: dates, onChange } = useField(control, 'datePoll.dates');
  const problems = useFormState({ control }).errors.datePoll?.dates;
  const rows = [...dates, suggestedDate(dates, now)].slice(0, POLL_LIMITS.dates);
  const replace = (index: number, ...by: number[]): void =>
    onChange([...dates.slice(0, index), ...by, ...dates.slice(index + 1)]);

  return (
    <>
      {rows.map((date, index) => {
        const label = t('datePolls.date', { number: index + 1 });
        const isEmpty = index === dates.length;
        const isLast = index === rows.length - 1;
        return (
          <Row key={index} gap="xs" style={styles.date}>
            <Column grow>
              <MomentField
                label={label}
                dateStyle="day"
                value={date}
                isEmpty={isEmpty}
                onChange={(picked) => replace(index, picked)}
                error={problemText(problems?.[index] ?? (isLast ? problems : undefined))}
                hint={
                  isLast && !isEmpty ? t('datePolls.full', { limit: POLL_LIMITS.dates }) : undefined
                }
              />
            </Column>
            {!isEmpty && (
              <IconButton
                variant="quiet"
                icon="trash-outline"
                label={t('datePolls.remove', { label })}
                onPress={() => replace(index)}
              />
            )}
          </Row>
        );
      })}
      <FormText
        control={control}
        name="datePoll.place"
        label={t('events.place')}
        hint={t('datePolls.placeHint')}
        limit={POLL_LIMITS.place}
      />
    </>
  );
}

export function DurationField({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const duration = useField(control, 'datePoll.duration');
  const options = DURATIONS.map((value) => ({ value, label: formatDuration(value) }));
  return <ChoiceChips label={t('datePolls.duration')} options={options} {...duration} />;
}

export function formatDuration(duration: number): string {
  return duration
    ? i18n.t('datePolls.hours', { count: duration / HOUR })
    : i18n.t('datePolls.openEnd');
}

const styles = StyleSheet.create({ date: { alignItems: 'flex-end' } });
