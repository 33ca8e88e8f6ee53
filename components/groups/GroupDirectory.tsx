import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { Column } from '@/components/ui/Column';
import { MenuCard } from '@/components/ui/MenuCard';
import { SectionTitle } from '@/components/ui/SectionTitle';
import type { GroupKind } from '@/domain/groups/group';
import { useGroupDirectory } from '@/hooks/groups/useGroupDirectory';
import { GroupRow } from './GroupRow';

interface Props {
  kind: GroupKind | 'all';
  search: string;
}

export function GroupDirectory({ kind, search }: Props): ReactElement {
  const { t } = useTranslation();
  const { list, isOwn } = useGroupDirectory(kind, search);
  const emptiness = kind === 'all' && search === '' ? 'empty' : 'noMatch';
  return (
    <LiveRows
      list={list}
      skeleton="row"
      empty={{
        icon: 'people-outline',
        title: t(`groups.directory.${emptiness}`),
        hint: t(`groups.directory.${emptiness}Hint`),
      }}
      renderRow={(group, previous) => (
        <Column gap="sm">
          {(!previous || isOwn(previous) !== isOwn(group)) && (
            <SectionTitle>{t(`groups.directory.${isOwn(group) ? 'own' : 'others'}`)}</SectionTitle>
          )}
          <MenuCard>
            <GroupRow group={group} />
          </MenuCard>
        </Column>
      )}
    />
  );
}
