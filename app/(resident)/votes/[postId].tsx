import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingScreen } from '@/components/lists/PendingScreen';
import { ChooseDate } from '@/components/polls/ChooseDate';
import { DateGrid } from '@/components/polls/DateGrid';
import { VoterList } from '@/components/polls/VoterList';
import { Screen } from '@/components/ui/Screen';
import { mayChooseDate, takesVotes } from '@/domain/polls/datePoll';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveDocument } from '@/hooks/lists/useLiveDocument';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { useNow } from '@/hooks/ui/useNow';
import { namedVotesSource } from '@/lib/api/polls';
import { postSource } from '@/lib/api/posts';
import { goBack } from '@/lib/navigation';

export default function VotesScreen(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const now = useNow();
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const { data: post, ...loading } = useLiveDocument(postSource(postId));
  const votes = useLiveList(namedVotesSource(postId));
  if (!takesVotes(post)) return <PendingScreen title={t('polls.voters')} of={loading} />;

  const isOfDates = post.type === 'datePoll';
  return (
    <Screen
      title={t(isOfDates ? 'datePolls.grid' : 'polls.voters')}
      subtitle={post.title}
      onBack={goBack}
      footer={isOfDates && mayChooseDate(user, post, now) && <ChooseDate post={post} />}
    >
      {isOfDates ? (
        <DateGrid poll={post.poll} votes={votes} />
      ) : (
        <VoterList poll={post.poll} votes={votes} />
      )}
    </Screen>
  );
}
