import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '@/components/ui/SheetRow';
import { Text } from '@/components/ui/Text';
import { dotted } from '@/domain/dotted';
import type { Party } from '@/domain/events/answer';
import type { EventPost } from '@/domain/events/eventPost';
import { useAccount } from '@/hooks/account/useAccount';
import { answerSeries } from '@/lib/api/attendance';
import { showToast } from '@/lib/stores/toast';
import { AnswerButtons, type Reply } from './AnswerButtons';
import { PartyFields } from './PartyFields';

const OUTCOMES = ['accepted', 'waitlisted', 'declined', 'refused'] as const;

interface Props {
  post: EventPost;
  /** The reader's for this date. */
  party: Party;
}

export function SeriesAnswer(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow icon="checkmark-done-outline" tone="success" label={t('answers.series.title')}>
      {(close) => <SeriesForm {...props} onDone={close} />}
    </SheetRow>
  );
}

function SeriesForm({ post, party: usual, onDone }: Props & { onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const { dependants } = useAccount().user;
  const [party, setParty] = useState(usual);

  async function send(reply: Reply): Promise<void> {
    const outcome = await answerSeries({ ...reply, postId: post.id });
    const counted = OUTCOMES.filter((kind) => outcome[kind] > 0);
    onDone();
    showToast(
      dotted(...counted.map((kind) => t(`answers.series.${kind}`, { dates: outcome[kind] }))),
    );
  }

  return (
    <>
      <Text tone="quiet">{t('answers.series.hint')}</Text>
      <PartyFields event={post.event} dependants={dependants} value={party} onChange={setParty} />
      <AnswerButtons
        party={party}
        acceptLabel={t('answers.series.accept')}
        declineLabel={t('answers.series.decline')}
        send={send}
      />
    </>
  );
}
