import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { titleOfEntry, type AgendaEntry } from '@/domain/events/agenda';
import { useTheme } from '@/hooks/ui/useTheme';
import { formatMoment } from '@/lib/i18n/dates';
import { openPost } from '@/lib/navigation';

const MAX_LINES = 3;

/** An event, or one of the reader's shifts. */
export type DayEntry = Pick<
  AgendaEntry,
  'id' | 'post' | 'shift' | 'startsAt' | 'endsAt' | 'allDay'
>;

export interface DayProps {
  day: number;
  entries: DayEntry[];
  isToday: boolean;
  isChosen: boolean;
  onPress: () => void;
}

/** A day of the month in a wide window. It names its first events, and all once it is chosen. */
export function DayBox({ day, entries, isToday, isChosen, onPress }: DayProps): ReactElement {
  const { t } = useTranslation();
  const { card, border, primary, tones } = useTheme();
  const inOrder = [...entries].sort((one, other) => one.startsAt - other.startsAt);
  const named = isChosen ? inOrder : inOrder.slice(0, MAX_LINES);
  const tone = isToday ? 'onPrimary' : undefined;
  const borderColor = isChosen ? tones.primary.text : border;
  return (
    <View style={[styles.box, { backgroundColor: card, borderColor }]}>
      <Tappable
        label={dotted(formatMoment(day, 'longDay'), t('events.count', { count: entries.length }))}
        accessibilityState={{ selected: isChosen }}
        onPress={onPress}
        style={[styles.line, styles.date, isToday && { backgroundColor: primary }]}
      >
        <Text variant="small" bold tone={tone}>
          {formatMoment(day, 'dayOfMonth')}
        </Text>
        {named.length < entries.length && (
          <Text variant="caption" bold tone={tone}>
            +{entries.length - named.length}
          </Text>
        )}
      </Tappable>
      {named.map((entry) => (
        <EntryLine key={entry.id} entry={entry} day={day} />
      ))}
    </View>
  );
}

function EntryLine({ entry, day }: { entry: DayEntry; day: number }): ReactElement {
  const { t } = useTranslation();
  const { post, startsAt, allDay } = entry;
  const { cancelled } = post.event;
  const title = titleOfEntry(entry);
  const tone = cancelled ? 'neutral' : 'warm';
  const { tint } = useTheme().tones[tone];
  const time = !allDay && startsAt >= day && formatMoment(startsAt, 'time');
  return (
    <Tappable
      role="link"
      label={dotted(time, title, cancelled && t('events.cancelled'))}
      onPress={() => openPost(post.id)}
      style={[styles.line, { backgroundColor: tint }]}
    >
      <Text variant="caption" numberOfLines={2} style={cancelled && styles.cancelled}>
        {time && <Text variant="caption" bold tone={tone}>{`${time} `}</Text>}
        {title}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, minHeight: 88, gap: 2, padding: 2, borderRadius: radius.sm, borderWidth: 1 },
  // Sized for a mouse. The list below the grid has the same events for a thumb.
  line: { minHeight: 24, justifyContent: 'center', padding: spacing.xs, borderRadius: 6 },
  date: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  cancelled: { textDecorationLine: 'line-through' },
});
