import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { OptionsButton } from '@/components/ui/OptionsButton';
import type { Membership } from '@/domain/groups/membership';
import { useMemberActions } from '@/hooks/groups/useMemberActions';
import { nameOf } from '@/lib/i18n/names';
import { MemberRow } from './MemberRow';

export const MemberCard = memo(function MemberCard({
  member,
}: {
  member: Membership;
}): ReactElement {
  const { t } = useTranslation();
  const actions = useMemberActions(member);
  const label = t('members.options', { name: nameOf(member) });
  return (
    <MenuCard>
      <MemberRow
        member={member}
        subtitle={t(`groups.roles.${member.role}`)}
        trailing={<OptionsButton key={member.id} label={label} actions={actions} />}
      />
    </MenuCard>
  );
});
