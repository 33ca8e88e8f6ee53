import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { OptionsButton } from '@/components/ui/OptionsButton';
import { dotted } from '@/domain/dotted';
import type { Membership } from '@/domain/groups/membership';
import { useMemberActions } from '@/hooks/groups/useMemberActions';
import { nameOf } from '@/lib/i18n/names';
import { MemberRow } from './MemberRow';

interface Props {
  member: Membership;
  /** The first names of those whom they have enrolled. */
  enrolled: string;
  /** Hides the menu, whose roles and removal would be taken for the team's. */
  inTeam?: boolean;
}

export const MemberCard = memo(function MemberCard({
  member,
  enrolled,
  inTeam,
}: Props): ReactElement {
  const { t } = useTranslation();
  const actions = useMemberActions(member, enrolled);
  const label = t('members.options', { name: nameOf(member) });
  return (
    <MenuCard>
      <MemberRow
        member={member}
        subtitle={dotted(
          t(`groups.roles.${member.role}`),
          enrolled && t('family.with', { names: enrolled }),
        )}
        trailing={<OptionsButton key={member.id} label={label} actions={inTeam ? [] : actions} />}
      />
    </MenuCard>
  );
});
