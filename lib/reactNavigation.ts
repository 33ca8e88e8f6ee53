/**
 * What the app needs of React Navigation and expo-router does not export. After SDK 55 expo-router
 * no longer runs on these packages, so the linter keeps their imports to this file.
 */
export { BottomTabBarHeightContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
export {
  DarkTheme,
  DefaultTheme,
  ThemeProvider,
  usePreventRemove,
  useScrollToTop,
} from '@react-navigation/native';
