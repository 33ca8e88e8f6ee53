import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { inkOf, type TextTone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';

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
