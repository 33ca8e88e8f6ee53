import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/choice';
import { GROUP_KINDS, type GroupKind } from '@/domain/groups/group';

import { GROUP_LOOKS } from './looks';

export function useKindOptions(): Option<GroupKind>[] {
  const { t } = useTranslation();
  return GROUP_KINDS.map((kind) => ({
    value: kind,
    label: t(`groups.kinds.${kind}`),
    icon: GROUP_LOOKS[kind].icon,
  }));
}
