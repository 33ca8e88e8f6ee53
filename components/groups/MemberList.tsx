import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveRows } from '@/components/lists/LiveRows';
import { Column } from '@/components/ui/Column';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import type { Membership } from '@/domain/groups/membership';
import { useEnrolledNames } from '@/hooks/groups/useEnrolledNames';
import { useSearchResults } from '@/hooks/search/useSearchResults';
import { membersSource } from '@/lib/api/groups';
import { nameOf } from '@/lib/i18n/names';
import { MemberCard } from './MemberCard';

interface Props {
  groupId: string;
  header?: ReactElement;
  renderMember?: (member: Membership) => ReactElement;
}

/** A group's members by name, a page at a time, with a search. */
export function MemberList({ groupId, header, renderMember }: Props): ReactElement {
  const { t } = useTranslation();
  const enrolledBy = useEnrolledNames(groupId);
  const asCard = (member: Membership): ReactElement => (
    <MemberCard member={member} enrolled={enrolledBy(member.userId)} />
  );
  const [typed, setTyped] = useState('');
  const list = useSearchResults<Membership>(
    typed,
    (search) => membersSource({ groupId, search }),
    nameOf,
  );
  return (
    <LiveRows
      list={list}
      skeleton="row"
      renderRow={renderMember ?? asCard}
      header={
        <Column gap="md" style={styles.header}>
          {header}
          <SearchField label={t('members.search')} value={typed} onChangeText={setTyped} />
        </Column>
      }
      empty={{
        icon: 'search-outline',
        title: t('members.noMatch'),
        hint: t('members.noMatchHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingVertical: spacing.sm } });
