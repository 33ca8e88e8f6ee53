import { getConfig, type ConfigContext, type ExpoConfig } from 'expo/config';

export default function devConfig({ projectRoot }: ConfigContext): ExpoConfig {
  const { _internal, ...browserConfig } = getConfig(`${projectRoot}/../web`).exp;
  return { ...browserConfig, platforms: ['ios', 'android', 'web'], icon: '../assets/icon.png' };
}
