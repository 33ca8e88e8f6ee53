import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import type { ReviewState } from '@/domain/moderation/report';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { queueSource } from '@/lib/api/moderation';
import { CaseRow } from './CaseRow';

export function Queue({ state }: { state: ReviewState }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <LiveRows
      list={useLiveList(queueSource(user, state))}
      renderRow={(row) => <CaseRow of={row} />}
      empty={{
        icon: 'shield-checkmark-outline',
        title: t(`moderation.empty.${state}`),
        hint: t('moderation.emptyHint'),
      }}
    />
  );
}
