import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { NoRows } from '@/components/lists/NoRows';
import { Button } from '@/components/ui/Button';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { furtherDates } from '@/domain/events/prolong';
import type { SeriesDate } from '@/domain/events/seriesDates';
import { prolongForm } from '@/domain/series/calls';
import { usualProlonging } from '@/domain/series/form';
import { isWithinAYear } from '@/domain/series/series';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { lastDatesSource, prolongSeries } from '@/lib/api/series';
import { formatMoment } from '@/lib/i18n/dates';
import { showToast } from '@/lib/stores/toast';
import { FurtherDates } from './FurtherDates';

interface Props {
  post: SeriesDate;
  onDone: () => void;
}

function LastDayForm({ post, dates, onDone }: Props & { dates: SeriesDate[] }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const last = dates[0]?.event.startsAt;
  const suggested = { until: usualProlonging(last ?? now, now) };
  const { control, submit, busy } = useServerForm(prolongForm, suggested, async ({ until }) => {
    const count = await prolongSeries(post.id, until);
    if (count === 0) return showToast(t('series.prolong.noneAdded'), 'warm');
    onDone();
    showToast(t('series.prolong.added', { count }), 'success');
  });
  const until = useField(control, 'until');
  const further = isWithinAYear(now, until.value) ? furtherDates(dates, until.value, now) : [];
  const soFar = last
    ? t('series.prolong.soFar', { last: formatMoment(last, 'date') })
    : t('series.noMore');
  return (
    <>
      <Text>{t('series.prolong.hint')}</Text>
      <MomentField dateOnly label={t('series.until')} hint={soFar} {...until} />
      <FurtherDates dates={further} authorGroupId={post.authorGroupId} />
      <Button label={t('series.prolong.confirm')} busy={busy} onPress={submit} />
    </>
  );
}

function OnceDatesAreKnown(props: Props): ReactElement {
  const list = useLiveList(lastDatesSource(useAccount().user, props.post.series.id));
  if (!list.known) return <NoRows of={list} skeleton="row" />;
  return <LastDayForm {...props} dates={list.rows} />;
}

export function ProlongSeries({ post }: { post: SeriesDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow icon="add-circle-outline" label={t('series.prolong.title')}>
      {(close) => <OnceDatesAreKnown post={post} onDone={close} />}
    </SheetRow>
  );
}
