import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { bestDate, comingDates, type DateOption, type DatePollPost } from '@/domain/polls/datePoll';
import { useAction } from '@/hooks/actions/useAction';
import { useNow } from '@/hooks/ui/useNow';
import { chooseDate } from '@/lib/api/polls';
import { formatMoment } from '@/lib/i18n/dates';
import { openPost } from '@/lib/navigation';
import { confirm } from '@/lib/stores/dialog';

const labelOf = ({ startsAt }: DateOption): string => formatMoment(startsAt, 'dayAndTime');

/** Turns the best date into an event, or another if the organiser knows better. */
export function ChooseDate({ post }: { post: DatePollPost }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const best = bestDate(post.poll, now);
  const [isListOpen, setListOpen] = useState(false);
  const { run, busy } = useAction(async ({ id }: DateOption) => {
    openPost((await chooseDate(post.id, id)).eventId);
  });

  async function choose(date: DateOption): Promise<void> {
    const question = {
      title: labelOf(date),
      message: t('datePolls.chooseWarning'),
      confirmLabel: t('datePolls.createEvent'),
    };
    if (await confirm(question)) await run(date);
  }

  return (
    <Column gap="xs">
      {best && (
        <Button
          label={t('datePolls.choose', { date: labelOf(best) })}
          busy={busy}
          onPress={() => choose(best)}
        />
      )}
      <Button
        variant="quiet"
        label={t(best ? 'datePolls.chooseOther' : 'datePolls.chooseAny')}
        disabled={busy}
        onPress={() => setListOpen(true)}
      />
      <ActionSheet
        visible={isListOpen}
        title={t('datePolls.chooseAny')}
        onClose={() => setListOpen(false)}
        actions={comingDates(post.poll, now).map((date) => ({
          icon: 'calendar-outline',
          label: labelOf(date),
          hint: t('datePolls.tally', { yes: date.voteCount, maybe: date.maybeCount }),
          onPress: () => void choose(date),
        }))}
      />
    </Column>
  );
}
