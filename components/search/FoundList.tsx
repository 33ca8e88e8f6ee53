import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '@/components/groups/GroupRow';
import { LiveRows } from '@/components/lists/LiveRows';
import { WatchChip } from '@/components/market/WatchChip';
import { PersonRow } from '@/components/people/PersonRow';
import { PostRow } from '@/components/posts/PostRow';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { daysText } from '@/components/waste/CollectionRow';
import { lookOf } from '@/components/waste/looks';
import { fullName, isGuest } from '@/domain/accounts/user';
import { dotted } from '@/domain/dotted';
import type { FoundWaste } from '@/domain/search/calls';
import { termsToFind } from '@/domain/searchTerms';
import { dayOf } from '@/domain/time/days';
import { WASTE_LINK } from '@/domain/waste/zone';
import { useAccount } from '@/hooks/account/useAccount';
import { useSearch } from '@/hooks/search/useSearch';
import { useNow } from '@/hooks/ui/useNow';
import { useSpoken } from '@/hooks/ui/useSpoken';
import type { Found } from '@/lib/api/search';

function renderFound(found: Found): ReactElement {
  if ('post' in found) return <PostRow post={found.post} />;
  if ('group' in found) return <GroupRow group={found.group} />;
  if ('waste' in found) return <FoundWasteRow {...found.waste} />;
  const { person } = found;
  return <PersonRow userId={person.id} name={fullName(person)} photoUrl={person.photoUrl} />;
}

export function FoundList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const list = useSearch(query);
  const { user } = useAccount();
  const mayBeAnItem =
    list.rows.length === 0 ||
    list.rows.some((row) => 'post' in row && row.post.section === 'market');
  const mayWatch = list.known && mayBeAnItem && !isGuest(user) && termsToFind(query).length > 0;
  useSpoken(list.known && t('search.found', { found: list.rows.length }));
  return (
    <LiveRows
      list={list}
      renderRow={renderFound}
      header={mayWatch ? <WatchChip query={query} /> : undefined}
      skeleton="row"
      empty={{ icon: 'search-outline', title: t('search.nothing'), hint: t('search.nothingHint') }}
    />
  );
}

function FoundWasteRow({ kind, next }: FoundWaste): ReactElement {
  const { t } = useTranslation();
  const today = dayOf(useNow());
  return (
    <ListRow
      leading={<IconTile {...lookOf(kind)} size={52} />}
      title={kind}
      subtitle={dotted(t('search.collection'), next && daysText(next, today))}
      onPress={() => router.navigate(WASTE_LINK)}
    />
  );
}
