import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { inkOf, type TextTone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';

const Ionicons = createIconSet<IconName, string>(
  require('@/assets/iconFont/glyphs.json'),
  'ionicons',
  require('@/assets/iconFont/ionicons.ttf'),
);

interface Props {
  name: IconName;
  size?: number;
  tone?: TextTone;
}

/** Decoration: the text or control around it says what it means. */
export function Icon({ name, size = 20, tone }: Props): ReactElement {
  const color = inkOf(useTheme(), tone);
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
