import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow } from '@/components/groups/GroupRow';
import { LiveRows } from '@/components/lists/LiveRows';
import { useSearch } from '@/hooks/search/useSearch';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { FoundPost } from './FoundPost';

export function FoundList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const list = useSearch(query);
  useSpoken(list.known && t('search.found', { found: list.rows.length }));
  return (
    <LiveRows
      list={list}
      renderRow={(found) =>
        'post' in found ? <FoundPost post={found.post} /> : <GroupRow group={found.group} />
      }
      skeleton="row"
      empty={{ icon: 'search-outline', title: t('search.nothing'), hint: t('search.nothingHint') }}
    />
  );
}
