import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupRow } from '@/components/groups/GroupRow';
import { LiveRows } from '@/components/lists/LiveRows';
import { useSearch } from '@/hooks/useSearch';

import { FoundPost } from './FoundPost';

export function FoundList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <LiveRows
      list={useSearch(query)}
      renderRow={(found) =>
        'post' in found ? <FoundPost post={found.post} /> : <GroupRow group={found.group} />
      }
      skeleton="row"
      empty={{ icon: 'search-outline', title: t('search.nothing'), hint: t('search.nothingHint') }}
    />
  );
}
