import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle, extra } = getConfig(
    `${projectRoot}/..`,
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    icon: '../assets/icon.png',
    web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
    extra,
  };
}
