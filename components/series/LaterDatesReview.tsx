import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnValues } from '@/components/events/OwnValues';
import { valueText } from '@/components/forms/FieldValue';
import { NoRows } from '@/components/lists/NoRows';
import type { ReviewProps } from '@/components/postBase/postView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { carryOver, type LaterDate } from '@/domain/events/carryOver';
import { isSeriesDate, type SeriesDate } from '@/domain/events/seriesDates';
import { dateInputOf, type DateInput } from '@/domain/events/usual';
import { Merge } from '@/domain/merge';
import { mergedPost } from '@/domain/posts/edit';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { lastDatesSource } from '@/lib/api/series';
import { useNetwork } from '@/lib/device/network';
import { formatMoment } from '@/lib/i18n/dates';
import { versionsOf } from '@/lib/outboxes/postEdits';
import { CarriedFields } from './CarriedFields';

/** Shows what "this and all later dates" will do, as the server will work it out. */
export function LaterDatesReview(props: ReviewProps): ReactElement | null {
  const { original } = props.writing.content;
  return isSeriesDate(original) ? <Review {...props} original={original} /> : null;
}

function Review(props: ReviewProps & { original: SeriesDate }): ReactElement {
  const { writing, original, describeField, onDone, onBack, busy } = props;
  const { t } = useTranslation();
  const list = useLiveList(lastDatesSource(useAccount().user, original.series.id));
  const online = useNetwork((network) => network.online);
  // Offline it can be saved unseen: dates then keep all that they have of their own.
  const isLoading = online && list.status === 'loading';
  const [chosenFields, setChosenFields] = useState<string[] | null>(null);
  const [overruledIds, setOverruledIds] = useState<string[]>([]);

  const date = list.rows.find(({ id }) => id === original.id) ?? original;
  const input = mergedPost(versionsOf(writing, date), new Merge(() => true));
  const following = { fields: chosenFields, overruledIds };
  const edit = { date, input: dateInputOf(date, input), following };
  const { fields, unusualFields, laterDates } = carryOver(edit, list.rows, useNow());
  const standing = laterDates.filter((later) => !later.date.event.cancelled);
  const count = standing.filter(({ changes }) => changes).length;

  function withBothValues({ date: later, conflicts, overruled }: LaterDate) {
    const valuesIn = (version: DateInput): string[] =>
      conflicts.map((name) =>
        valueText(describeField(name, { ...version, type: later.type }, later)),
      );
    const label = formatMoment(later.event.startsAt, 'longDay');
    return { id: later.id, label, own: valuesIn(dateInputOf(later)), offered: valuesIn(overruled) };
  }

  const save = (): void =>
    onDone({ ...writing, content: { ...writing.content, following: { fields, overruledIds } } });
  return (
    <Screen
      title={t('series.review.title')}
      onBack={onBack}
      footer={<Button label={t('composer.save')} busy={busy || isLoading} onPress={save} />}
    >
      <ScrollBody>
        {list.known && (
          <Banner
            tone={count > 0 ? 'info' : 'warm'}
            icon="repeat-outline"
            title={count > 0 ? t('series.review.change', { count }) : t('series.review.noneChange')}
          />
        )}
        <CarriedFields
          fields={fields}
          unusualFields={unusualFields}
          describe={(name) => describeField(name, input, date)}
          onChange={setChosenFields}
        />
        {!list.known && <NoRows of={list} skeleton="row" />}
        <OwnValues
          dates={standing.filter(({ conflicts }) => conflicts.length > 0).map(withBothValues)}
          overruledIds={overruledIds}
          onChange={setOverruledIds}
        />
      </ScrollBody>
    </Screen>
  );
}
