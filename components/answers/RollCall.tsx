import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { OptionsButton } from '@/components/ui/OptionsButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { expectsEveryone, isPastAnswerBy, takesAnswers } from '@/domain/events/event';
import type { EventPost } from '@/domain/events/eventPost';
import { askedAudiences, type RollCallEntry } from '@/domain/events/rollCall';
import { isShown } from '@/domain/postBase/basePost';
import { dayOf } from '@/domain/time/days';
import { useAction } from '@/hooks/actions/useAction';
import { useRollCall } from '@/hooks/events/useRollCall';
import { useNow } from '@/hooks/ui/useNow';
import { remindUnanswered } from '@/lib/api/attendance';
import { formatMoment } from '@/lib/i18n/dates';
import { goBack, openProfile } from '@/lib/navigation';
import { showToast } from '@/lib/stores/toast';
import { MemberAnswerSheet } from './MemberAnswerSheet';
import { RollCallRow } from './RollCallRow';
import { eventTableActions } from './tableActions';

const LISTS = ['accepted', 'declined', 'unanswered'] as const;

type List = (typeof LISTS)[number];

const listOf = ({ state }: RollCallEntry): List => (state === 'waitlisted' ? 'accepted' : state);

/** An organiser's three lists: who comes, who does not, and who has not answered. */
export function RollCall({ post }: { post: EventPost }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { event } = post;
  const { list, tick } = useRollCall(post.id);
  const [shown, setShown] = useState<List>('accepted');
  const [chosenId, setChosenId] = useState<string>();
  const reminding = useAction(() =>
    remindUnanswered(post.id).then(() => showToast(t('answers.reminded'))),
  );

  const isOpen = isShown(post) && takesAnswers(event, now);
  const takesTicks = !event.cancelled && dayOf(event.startsAt) <= now;
  const awaitsAnswers = askedAudiences(post).length > 0 && !expectsEveryone(event);
  const rows = list.rows.filter((entry) => listOf(entry) === shown);
  const unticked = rows.filter(({ state, isPresent }) => state === 'accepted' && !isPresent);
  const present = list.rows.filter(({ isPresent }) => isPresent).length;
  const [chosen, ...family] = list.rows.filter(({ userId }) => userId === chosenId);

  function labelOf(state: List): string {
    const listed = list.rows.filter((entry) => entry.state === state);
    const count = listed.reduce((sum, { extraGuests }) => sum + 1 + extraGuests, 0);
    return list.known ? `${t(`answers.states.${state}`)} ${count}` : t(`answers.states.${state}`);
  }

  function mainAction(): ReactElement | undefined {
    if (shown === 'unanswered' && rows.length > 0 && isOpen && !isPastAnswerBy(event, now)) {
      return (
        <Button
          icon="notifications-outline"
          label={t('answers.remind')}
          busy={reminding.busy}
          onPress={reminding.run}
        />
      );
    }
    if (!takesTicks || unticked.length === 0) return undefined;
    return (
      <Button
        icon="checkmark-done-outline"
        label={t('answers.tickAll')}
        onPress={() => tick(unticked, true)}
      />
    );
  }

  return (
    <Screen
      title={t('events.people.accepted')}
      subtitle={dotted(post.title, formatMoment(event.startsAt, 'day'))}
      onBack={goBack}
      actions={<OptionsButton label={t('tables.hint')} actions={eventTableActions(post)} />}
      footer={mainAction()}
    >
      <Column gap="sm" style={styles.top}>
        <Segments
          label={t('events.people.accepted')}
          options={LISTS.filter((value) => value !== 'unanswered' || awaitsAnswers).map(
            (value) => ({ value, label: labelOf(value) }),
          )}
          value={shown}
          onChange={setShown}
        />
        {(takesTicks || isOpen) && (
          <Text variant="small" tone="quiet">
            {takesTicks ? t('answers.ticked', { present }) : t('answers.tapToAnswer')}
          </Text>
        )}
      </Column>
      <LiveRows
        key={shown}
        list={{ ...list, rows }}
        skeleton="row"
        renderRow={(entry) => (
          <RollCallRow
            entry={entry}
            onPress={() => (isOpen ? setChosenId : openProfile)(entry.userId)}
            onTick={takesTicks ? () => tick([entry], !entry.isPresent) : undefined}
          />
        )}
        empty={{ icon: 'people-outline', title: t(`answers.nobody.${shown}`) }}
      />
      {chosen && (
        <MemberAnswerSheet
          post={post}
          family={[chosen, ...family]}
          onAnswered={list.refresh}
          onClose={() => setChosenId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
