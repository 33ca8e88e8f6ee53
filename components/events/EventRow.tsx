import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing, typography } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import type { EventPost } from '@/domain/events/eventPost';
import { timesUnderDayText } from '@/domain/i18n/dates';
import { useAccount } from '@/hooks/account/useAccount';
import { useAttendance } from '@/hooks/events/useAttendance';
import { useIsCramped, useIsNarrow } from '@/hooks/ui/useIsCramped';
import { useTheme } from '@/hooks/ui/useTheme';
import { currentTranslator } from '@/lib/i18n';
import { formatMoment } from '@/lib/i18n/dates';
import { formatTimes } from '@/lib/i18n/eventTimes';
import { nameOf } from '@/lib/i18n/names';
import { reachLabel } from '@/lib/i18n/readers';
import { openPost } from '@/lib/navigation';
import { AnswerButton } from './AnswerButton';
import { EventStatus } from './EventStatus';

/** What the margins, the date and the answer take of the window's width. */
const WIDTH_BESIDE_TITLE = 200;
/** An average bold letter, as a share of the font size. */
const LETTER_WIDTH = 0.6;

interface Props {
  post: EventPost;
  /** An event that began before this day is listed under it. */
  firstDay: number;
  /** The group whose page this is. Its name would only crowd out who the event is for. */
  groupId?: string;
}

export const EventRow = memo(function EventRow({ post, firstDay, groupId }: Props): ReactElement {
  const { user } = useAccount();
  const attending = useAttendance(post);
  const { event, state, now } = attending;
  const host = dotted(post.authorGroupId !== groupId && nameOf(post), reachLabel(user, post));
  const hours = timesUnderDayText(currentTranslator(), event, now);
  const isCramped = useIsCramped();
  const titleVariant = useIsNarrow() ? 'small' : 'strong';
  const hasLongWord = useHasLongWord(post.title, typography[titleVariant].fontSize);
  const lines = isCramped ? undefined : 1;

  return (
    <Card
      role="article"
      edge={state === 'accepted' && !event.cancelled ? 'success' : undefined}
      style={styles.card}
    >
      <Tappable
        role="link"
        label={post.title}
        details={dotted(formatTimes(event, now), event.place, host)}
        onPress={() => openPost(post.id)}
        style={styles.link}
      >
        <DateBlock day={Math.max(event.startsAt, firstDay)} />
        <Column grow>
          <Text variant={titleVariant} bold>
            {post.title}
          </Text>
          <Text variant="small" numberOfLines={lines}>
            {dotted(hours, event.place)}
          </Text>
          <Text variant="caption" tone="quiet" numberOfLines={lines}>
            {host}
          </Text>
        </Column>
      </Tappable>
      <Column gap="xs" style={isCramped || hasLongWord ? styles.wholeLine : styles.answer}>
        <AnswerButton post={post} of={attending} />
        <EventStatus of={attending} plain />
      </Column>
    </Card>
  );
});

/** Whether a word would break beside the answer. Only Android would add a hyphen. */
function useHasLongWord(title: string, fontSize: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  const lettersPerLine = (width - WIDTH_BESIDE_TITLE) / (LETTER_WIDTH * fontSize * fontScale);
  return title.split(/[\s-]/).some((word) => word.length > lettersPerLine);
}

function DateBlock({ day }: { day: number }): ReactElement {
  const { tint } = useTheme().tones.warm;
  return (
    <Column style={[styles.date, { backgroundColor: tint }]}>
      <Text variant="caption" tone="warm">
        {formatMoment(day, 'weekday')}
      </Text>
      <Text variant="heading" tone="warm">
        {formatMoment(day, 'dayOfMonth')}
      </Text>
      <Text variant="caption" tone="warm">
        {formatMoment(day, 'shortMonth')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  link: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 150,
    alignItems: 'center',
    gap: spacing.sm,
  },
  date: { minWidth: 48, alignItems: 'center', padding: spacing.xs, borderRadius: radius.md },
  answer: { maxWidth: 112 },
  wholeLine: { flexBasis: '100%' },
});
