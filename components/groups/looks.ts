import type { Option } from '@/components/ui/choice';
import type { Look } from '@/constants/ui';
import { GROUP_KINDS, type GroupKind } from '@/domain/groups/group';
import { i18n } from '@/lib/i18n';

export const GROUP_LOOKS: Record<GroupKind, Look> = {
  club: { icon: 'flag-outline', tone: 'primary' },
  institution: { icon: 'business-outline', tone: 'info' },
  business: { icon: 'storefront-outline', tone: 'warm' },
  interest: { icon: 'bulb-outline', tone: 'teal' },
};

export function kindOptions(): Option<GroupKind>[] {
  return GROUP_KINDS.map((kind) => ({
    value: kind,
    label: i18n.t(`groups.kinds.${kind}`),
    icon: GROUP_LOOKS[kind].icon,
  }));
}
