import { useWindowDimensions } from 'react-native';
import { sizes } from '@/constants/theme';

/** A large phone on its side is wide enough for a side bar, but too low. */
const LEAST_HEIGHT = 480;

/** Whether the window is that of a computer or a large tablet. */
export function useIsWide(): boolean {
  const { width, height, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) >= sizes.wide && height >= LEAST_HEIGHT;
}

/** How wide the content of a `Screen` with `wide` is. */
export function useWideContentWidth(): number {
  const { width } = useWindowDimensions();
  return useIsWide()
    ? Math.min(width - sizes.sideBar, sizes.wideColumn)
    : Math.min(width, sizes.column);
}
