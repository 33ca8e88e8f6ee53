import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '@/constants/theme';
import { BottomTabBarHeightContext } from '@/lib/reactNavigation';
import { useIsWide } from './useIsWide';

function useIsInTabs(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** The gap under whatever rests at the window's lower edge: the home bar, or a margin. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.md);
}

/** How much of the window's lower edge the home bar and the floating tab bar cover. */
export function useBottomBars(): number {
  const inset = useBottomInset();
  const hasSideBar = useIsWide();
  return useIsInTabs() && !hasSideBar ? inset + sizes.tabBar : inset;
}

/** The padding with which a list's last row clears the bars and, in tabs, the add button. */
export function useBottomClearance(): number {
  const clearOfBars = useBottomBars() + spacing.md;
  return useIsInTabs() ? clearOfBars + sizes.addButton + spacing.md : clearOfBars;
}
