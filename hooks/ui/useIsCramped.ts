import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** Whether the phone is so small that titles need a smaller size. */
export function useIsNarrow(): boolean {
  return useWindowDimensions().width < sizes.narrow;
}

/** Whether large text leaves so few letters a line that decoration must give way to words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.cramped;
}
