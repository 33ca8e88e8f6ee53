import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** Whether large text leaves so few letters a line that decoration must give way to words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.cramped;
}
