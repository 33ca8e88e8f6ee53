import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius } from '@/constants/theme';
import { usePulse } from '@/hooks/ui/useMotion';
import { useTheme } from '@/hooks/ui/useTheme';
import { Card } from './Card';
import { Column } from './Column';
import { Row } from './Row';

function Bone({ width = '100%', height = 12, borderRadius = radius.sm }: ViewStyle) {
  const { tint } = useTheme().tones.neutral;
  return <View style={{ width, height, borderRadius, backgroundColor: tint }} />;
}

function RowBones() {
  return (
    <Row gap="md">
      <Bone width={44} height={44} borderRadius={radius.full} />
      <Column gap="sm" grow>
        <Bone width="55%" />
        <Bone width="35%" />
      </Column>
    </Row>
  );
}

function CardBones() {
  return (
    <Card>
      <RowBones />
      <Bone width="75%" height={18} />
      <Bone />
      <Bone width="60%" />
    </Card>
  );
}

function TileBones() {
  return (
    <Card style={styles.tile}>
      <Bone height={104} />
      <Bone width="80%" />
      <Bone width="40%" />
    </Card>
  );
}

const SHAPES = { card: CardBones, row: RowBones, tile: TileBones };

export type SkeletonShape = keyof typeof SHAPES;

interface Props {
  shape: SkeletonShape;
  count?: number;
  /** For one that stays out of sight for long. A pulse costs every frame, seen or not. */
  still?: boolean;
}

export const Skeleton = memo(function Skeleton({ shape, count = 4, still }: Props): ReactElement {
  const { t } = useTranslation();
  const opacity = usePulse(!still);
  const Bones = SHAPES[shape];
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('kit.loading')}
      style={[styles.list, shape === 'tile' && styles.grid, { opacity }]}
    >
      {Array.from({ length: count }, (_, index) => (
        <Bones key={index} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  list: { gap: 12 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  tile: { flexGrow: 1, flexBasis: '40%' },
});
