import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Fact } from '@/components/ui/Fact';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import type { FurtherDate } from '@/domain/events/prolong';
import { meaningOf } from '@/domain/posts/addressing';
import { useNow } from '@/hooks/ui/useNow';
import { formatMoment } from '@/lib/i18n/dates';
import { formatTimes } from '@/lib/i18n/eventTimes';

interface Props {
  dates: FurtherDate[];
  authorGroupId: string | null;
}

/** How a series will go on, before the dates are added. */
export function FurtherDates({ dates, authorGroupId }: Props): ReactElement | null {
  const { t } = useTranslation();
  const now = useNow();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return null;

  const { title, body, visibility, event } = first.input;
  const span = { count: dates.length, last: formatMoment(last.input.event.startsAt, 'date') };
  return (
    <Card edge="warm">
      <Text variant="strong">{title}</Text>
      {!!body && (
        <Text variant="small" numberOfLines={2}>
          {body}
        </Text>
      )}
      <Fact
        icon="calendar-outline"
        text={t('series.prolong.from', { times: formatTimes(event, now) })}
      />
      <Fact icon="repeat-outline" text={t('series.prolong.further', span)} />
      <Fact icon="location-outline" text={event.place} />
      {event.shifts.length > 0 && (
        <Fact icon="hand-left-outline" text={dotted(...event.shifts.map(({ label }) => label))} />
      )}
      <Fact
        icon="eye-outline"
        text={t(`composer.visibilities.${meaningOf(visibility, authorGroupId)}`)}
      />
    </Card>
  );
}
