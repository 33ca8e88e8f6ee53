import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { NoRows } from '@/components/lists/NoRows';
import { Button } from '@/components/ui/Button';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import type { SeriesDate } from '@/domain/events/seriesDates';
import { prolongForm } from '@/domain/series/calls';
import { usualProlonging } from '@/domain/series/form';
import { useAccount } from '@/hooks/account/useAccount';
import { useField } from '@/hooks/forms/useField';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { datesSource, prolongSeries } from '@/lib/api/series';
import { formatMoment } from '@/lib/i18n/dates';
import { showToast } from '@/lib/stores/toast';

interface Props {
  post: SeriesDate;
  onDone: () => void;
}

function LastDayForm({ post, last, onDone }: Props & { last?: number }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const suggested = { until: usualProlonging(last ?? now, now) };
  const { control, submit, busy } = useServerForm(prolongForm, suggested, async ({ until }) => {
    const count = await prolongSeries(post.id, until);
    if (count === 0) return showToast(t('series.prolong.noneAdded'), 'warm');
    onDone();
    showToast(t('series.prolong.added', { count }), 'success');
  });
  const until = useField(control, 'until');
  const soFar = last
    ? t('series.prolong.soFar', { last: formatMoment(last, 'date') })
    : t('series.noMore');
  return (
    <>
      <Text>{t('series.prolong.hint')}</Text>
      <MomentField dateOnly label={t('series.until')} hint={soFar} {...until} />
      <Button label={t('series.prolong.confirm')} busy={busy} onPress={submit} />
    </>
  );
}

function OnceDatesAreKnown(props: Props): ReactElement {
  const list = useLiveList(datesSource(useAccount().user, props.post.series.id, useNow()));
  if (!list.known) return <NoRows of={list} skeleton="row" />;
  return <LastDayForm {...props} last={list.rows.at(-1)?.event.startsAt} />;
}

export function ProlongSeries({ post }: { post: SeriesDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow icon="add-circle-outline" label={t('series.prolong.title')}>
      {(close) => <OnceDatesAreKnown post={post} onDone={close} />}
    </SheetRow>
  );
}
