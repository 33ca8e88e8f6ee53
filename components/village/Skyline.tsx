import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

interface HouseProps {
  width: number;
  wall: number;
  roof: number;
  tone: Tone;
}

function House({ width, wall, roof, tone }: HouseProps): ReactElement {
  const { card, tones } = useTheme();
  const eaves = width / 2 + 3;
  const gable = { borderLeftWidth: eaves, borderRightWidth: eaves, borderBottomWidth: roof };
  const pane = <View style={[styles.pane, { backgroundColor: tones[tone].text }]} />;
  return (
    <View style={styles.upright}>
      <View style={[styles.roof, gable, { borderBottomColor: tones[tone].text }]} />
      <View style={[styles.wall, { width, height: wall, backgroundColor: card }]}>
        {pane}
        {width > wall && pane}
      </View>
    </View>
  );
}

function Linden({ size }: { size: number }): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.upright}>
      <View
        style={[styles.crown, { width: size, height: size, backgroundColor: tones.teal.text }]}
      />
      <View style={{ width: size / 8, height: size / 3, backgroundColor: tones.neutral.text }} />
    </View>
  );
}

/** A village under its hills, as decoration. */
export function Skyline(): ReactElement {
  const { primary, onPrimary, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.sky, { backgroundColor: tones.primary.tint }]}>
      <View style={[styles.sun, { backgroundColor: onPrimary }]} />
      <View style={[styles.hill, styles.farHill, { backgroundColor: primary }]} />
      <View style={[styles.hill, styles.nearHill, { backgroundColor: primary }]} />
      <View style={[styles.street, { borderColor: primary }]}>
        <Linden size={24} />
        <House width={36} wall={24} roof={16} tone="pink" />
        <House width={44} wall={32} roof={20} tone="warm" />
        <House width={22} wall={56} roof={34} tone="primary" />
        <Linden size={48} />
        <House width={40} wall={26} roof={18} tone="warm" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { height: 132, justifyContent: 'flex-end', overflow: 'hidden' },
  sun: {
    position: 'absolute',
    top: 18,
    right: '14%',
    width: 30,
    height: 30,
    borderRadius: radius.full,
    opacity: 0.9,
  },
  hill: { position: 'absolute', width: '90%', height: 160, borderRadius: '50%' },
  farHill: { top: 40, left: '-20%', opacity: 0.18 },
  nearHill: { top: 62, right: '-20%', opacity: 0.3 },
  street: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.xs,
    borderBottomWidth: spacing.sm,
  },
  upright: { alignItems: 'center' },
  roof: { borderLeftColor: 'transparent', borderRightColor: 'transparent' },
  wall: { flexDirection: 'row', justifyContent: 'space-evenly', paddingTop: spacing.sm },
  pane: { width: 6, height: 8, borderRadius: 2 },
  crown: { borderRadius: radius.full },
});
