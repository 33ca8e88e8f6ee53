import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { monthOf, overlaps, weeksOf, wholeMonth, type Period } from '@/domain/time/days';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { formatMoment } from '@/lib/i18n/dates';
import { DayBox, type DayEntry } from './DayBox';
import { DayCell } from './DayCell';

/** A month, and the one day of it that is chosen, if any. */
export interface MonthChoice {
  month: number;
  day?: Period;
}

interface Props extends MonthChoice {
  entries: DayEntry[];
  today: number;
  onChange: (choice: MonthChoice) => void;
}

export function MonthGrid({ month, day: chosen, entries, today, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const Day = isWide ? DayBox : DayCell;
  const week = isWide ? styles.wideWeek : styles.week;
  const period = useMemo(() => wholeMonth(month), [month]);
  const weeks = useMemo(() => weeksOf(period), [period]);
  const turn = (step: number) => () => onChange({ month: monthOf(month, step) });

  function cellOf(day: Period): ReactElement | null {
    if (!overlaps(day, period)) return null;
    const isChosen = day.startsAt === chosen?.startsAt;
    return (
      <Day
        day={day.startsAt}
        entries={entries.filter((entry) => overlaps(entry, day))}
        isToday={day.startsAt === today}
        isChosen={isChosen}
        onPress={() => onChange(isChosen ? { month } : { month, day })}
      />
    );
  }

  return (
    <>
      <Row spread style={styles.title}>
        <IconButton icon="chevron-back" label={t('events.previousMonth')} onPress={turn(-1)} />
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading" centered>
          {formatMoment(month, 'month')}
        </Text>
        <IconButton icon="chevron-forward" label={t('events.nextMonth')} onPress={turn(1)} />
      </Row>
      <View aria-hidden style={week}>
        {weeks[0]?.map(({ startsAt }) => (
          <Text key={startsAt} variant="label" tone="quiet" centered style={styles.column}>
            {formatMoment(startsAt, 'weekday')}
          </Text>
        ))}
      </View>
      {weeks.map((days, index) => (
        <View key={index} style={week}>
          {days.map((day) => (
            <View key={day.startsAt} style={styles.column}>
              {cellOf(day)}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.sm },
  // It reaches into the margins, so that seven thumbs fit on the narrowest phone.
  week: { flexDirection: 'row', marginHorizontal: -10 },
  wideWeek: { flexDirection: 'row', gap: spacing.xs, paddingBottom: spacing.xs },
  column: { flex: 1 },
});
