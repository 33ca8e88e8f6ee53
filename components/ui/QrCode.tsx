import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { renderSVG } from 'uqr';
import { radius } from '@/constants/theme';

/** The white margin that scanners need, in modules. */
const QUIET_ZONE = 4;

/** Black on white in dark mode too, since some cameras read nothing else. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const svg = useMemo(() => btoa(renderSVG(text, { border: QUIET_ZONE })), [text]);
  return (
    <Image
      source={{ uri: `data:image/svg+xml;base64,${svg}` }}
      accessible
      accessibilityLabel={label}
      cachePolicy="none"
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({ code: { width: 216, height: 216, borderRadius: radius.md } });
