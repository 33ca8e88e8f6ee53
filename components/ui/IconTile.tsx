import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, type Tone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { useTheme } from '@/hooks/ui/useTheme';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'primary', size = 40, round }: Props): ReactElement {
  const { tint } = useTheme().tones[tone];
  return (
    <View
      style={[
        styles.tile,
        round && styles.round,
        { width: size, height: size, backgroundColor: tint },
      ]}
    >
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  round: { borderRadius: radius.full },
});
