import { Appearance, type ColorSchemeName } from 'react-native';
import { create } from 'zustand';
import { themes, type Theme } from '@/constants/theme';

function themeFor(scheme: ColorSchemeName | null | undefined): Theme {
  return scheme === 'dark' ? themes.dark : themes.light;
}

/** One listener for the whole app. `useColorScheme` adds one for each text, and can miss a change. */
export const useTheme = create<Theme>((set) => {
  Appearance.addChangeListener(({ colorScheme }) => set(themeFor(colorScheme), true));
  return themeFor(Appearance.getColorScheme());
});
