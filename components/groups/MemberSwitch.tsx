import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuCard } from '@/components/ui/MenuCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Membership } from '@/domain/groups/membership';
import { useOptimisticValue } from '@/hooks/actions/useOptimisticValue';
import { nameOf } from '@/lib/i18n/names';

interface Props {
  member: Membership;
  /** Names what the member is switched into, such as a team. */
  subject: string;
  isOn: boolean;
  save: (isOn: boolean) => Promise<void>;
}

export function MemberSwitch({ member, subject, isOn, save }: Props): ReactElement {
  const { t } = useTranslation();
  const [value, updateOptimistically] = useOptimisticValue(
    `${subject}/${member.id}`,
    isOn,
    Object.is,
  );
  return (
    <MenuCard>
      <SwitchRow
        label={nameOf(member)}
        hint={t(`groups.roles.${member.role}`)}
        value={value}
        onChange={(wanted) => updateOptimistically(wanted, () => save(wanted))}
      />
    </MenuCard>
  );
}
