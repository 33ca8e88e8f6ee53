import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';
import type { GroupKind } from '@/domain/groups/group';

export const GROUP_LOOKS: Record<GroupKind, { icon: IconName; tone: Tone }> = {
  club: { icon: 'flag-outline', tone: 'primary' },
  institution: { icon: 'business-outline', tone: 'info' },
  business: { icon: 'storefront-outline', tone: 'warm' },
  interest: { icon: 'bulb-outline', tone: 'teal' },
};
