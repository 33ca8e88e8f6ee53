import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

/** An Expo project has one entry, so the browser's is a project of its own, with the same settings. */
export default function browserConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { exp } = getConfig(`${projectRoot}/..`);
  const { name, slug, scheme, version, userInterfaceStyle, extra } = exp;
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    platforms: ['web'],
    // Expo finds the favicon from the working directory, which is the repository's root.
    web: { bundler: 'metro', output: 'single', favicon: 'assets/favicon.png' },
    extra,
  };
}
