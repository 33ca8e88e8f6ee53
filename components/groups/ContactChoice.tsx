import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RadioCard } from '@/components/ui/RadioCard';
import { Text } from '@/components/ui/Text';
import { groupInputOf } from '@/domain/groups/form';
import type { Group } from '@/domain/groups/group';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { saveGroup } from '@/lib/api/groups';
import { nameOf } from '@/lib/i18n/names';
import { MemberList } from './MemberList';

export function ContactChoice({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const [contactId, updateOptimistically] = useOptimisticValue(
    `contact/${group.id}`,
    group.contactUserId,
    Object.is,
  );
  const base = groupInputOf(group);
  const optionFor = (contactUserId: string | null) => ({
    selected: contactUserId === contactId,
    onPress: () =>
      updateOptimistically(contactUserId, () => saveGroup({ ...base, contactUserId, base })),
  });

  return (
    <MemberList
      groupId={group.id}
      header={
        <>
          <Text tone="quiet">{t('groups.contact.hint')}</Text>
          <RadioCard label={t('groups.contact.none')} {...optionFor(null)} />
        </>
      }
      renderMember={(member) => (
        <RadioCard
          label={nameOf(member)}
          hint={t(`groups.roles.${member.role}`)}
          {...optionFor(member.userId)}
        />
      )}
    />
  );
}
