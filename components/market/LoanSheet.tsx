import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { Button } from '@/components/ui/Button';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { partnerIn, type Thread } from '@/domain/chat/thread';
import { isReturnDay } from '@/domain/market/loan';
import type { MarketPost } from '@/domain/market/market';
import { dayOf, DAYS_A_WEEK } from '@/domain/time/days';
import { useAccount } from '@/hooks/account/useAccount';
import { useAction } from '@/hooks/actions/useAction';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNarrowedList } from '@/hooks/lists/useNarrowedList';
import { useNow } from '@/hooks/ui/useNow';
import { threadsSource } from '@/lib/api/chat';
import { lendItem } from '@/lib/api/market';
import { refusalText } from '@/lib/failures';

const PEOPLE_OFFERED = 5;

const isWithAPerson = ({ people }: Thread): boolean => people.length > 0;

interface Props {
  post: MarketPost;
  onClose: () => void;
}

/** Asks until when an item is lent, and to which of the people whom its owner last chatted with. */
export function LoanSheet({ post, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();
  const [until, setUntil] = useState(post.market.lentUntil ?? dayOf(now, DAYS_A_WEEK));
  const [threadId, setThreadId] = useState<string | null>();
  const [wasTried, setTried] = useState(false);
  const lend = useAction(() => lendItem({ postId: post.id, until, threadId }).then(onClose));
  const isValid = isReturnDay(until, now);
  const chats = useNarrowedList(useLiveList(threadsSource(user)), isWithAPerson, PEOPLE_OFFERED);
  const people = chats.rows.flatMap((thread) => {
    const label = partnerIn(thread, user.id)?.authorName;
    return label ? { value: thread.id, label } : [];
  });
  // Prolonging a loan must not drop its borrower unasked.
  const lacksBorrower = people.length > 0 && threadId === undefined;

  function submit(): void {
    setTried(true);
    if (isValid && !lacksBorrower) void lend.run();
  }

  return (
    <Sheet visible title={post.title} onClose={onClose}>
      <MomentField
        dateOnly
        label={t('market.dueBack')}
        value={until}
        onChange={setUntil}
        error={isValid ? undefined : refusalText('returnDayInvalid')}
      />
      {people.length > 0 && (
        <ChoiceChips<string | null>
          label={t('market.borrower')}
          options={[
            ...people.slice(0, PEOPLE_OFFERED),
            { value: null, label: t('market.otherBorrower') },
          ]}
          value={threadId}
          onChange={setThreadId}
          error={wasTried && lacksBorrower ? t('market.chooseBorrower') : undefined}
        />
      )}
      <Text tone="quiet">{t(threadId ? 'market.remindsBoth' : 'market.remindsLender')}</Text>
      <Button label={t('market.lend')} busy={lend.busy} onPress={submit} />
    </Sheet>
  );
}
