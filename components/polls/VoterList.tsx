import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { MenuCard } from '@/components/ui/MenuCard';
import { dotted } from '@/domain/dotted';
import type { Poll } from '@/domain/polls/poll';
import type { NamedVote } from '@/domain/polls/vote';
import type { Live } from '@/hooks/lists/useLiveList';
import { nameOf } from '@/lib/i18n/names';

export function VoterList({ poll, votes }: { poll: Poll; votes: Live<NamedVote> }): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveRows
      list={votes}
      skeleton="row"
      empty={{ icon: 'people-outline', title: t('polls.noVoters'), hint: t('polls.noVotersHint') }}
      renderRow={(vote) => (
        <MenuCard>
          <ListRow
            leading={<Avatar name={nameOf(vote)} uri={vote.authorPhotoUrl} />}
            title={nameOf(vote)}
            subtitle={dotted(...poll.options.map(({ id, label }) => id in vote.answers && label))}
          />
        </MenuCard>
      )}
    />
  );
}
