import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** An Expo project has one entry, so the browser's is a project of its own, with the same settings. */
export default function browserConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { name, slug, scheme, version, userInterfaceStyle, extra } = getConfig(
    `${projectRoot}/..`,
  ).exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['web'],
    icon: '../assets/icon.png',
    web: { bundler: 'metro', output: 'single', favicon: '../assets/favicon.png' },
    extra,
  };
}
