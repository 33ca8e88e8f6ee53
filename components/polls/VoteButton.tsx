import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useTheme } from '@/hooks/ui/useTheme';

const MARKS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface Props {
  label: string;
  percent: number | undefined;
  isChosen: boolean;
  /** Leaves out the empty mark, which would invite a vote. */
  isClosed: boolean;
  role: keyof typeof MARKS;
  onPress: () => void;
}

export function VoteButton({
  label,
  percent,
  isChosen,
  isClosed,
  role,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { tones, border } = useTheme();
  const isCramped = useIsCramped();
  const share = percent !== undefined && t('polls.percent', { percent });
  const tone = isChosen ? 'primary' : 'quiet';
  const { text: ink, tint } = tones.primary;
  const mark = (isChosen || !isClosed) && (
    <Icon name={MARKS[role][isChosen ? 'on' : 'off']} size={22} tone={tone} />
  );
  return (
    <Tappable
      role={role}
      label={dotted(label, share)}
      aria-checked={isChosen}
      onPress={onPress}
      style={[
        styles.option,
        isChosen ? { borderColor: ink, backgroundColor: tint } : { borderColor: border },
      ]}
    >
      <View style={[styles.bar, { width: `${percent ?? 0}%`, backgroundColor: ink }]} />
      <Row wrap={isCramped} style={styles.content}>
        {!isCramped && mark}
        <Text
          variant={isCramped ? 'small' : 'body'}
          bold={isChosen}
          style={isCramped ? styles.ownLine : styles.label}
        >
          {label}
        </Text>
        {isCramped && mark}
        <Text variant="small" tone={tone} bold>
          {share}
        </Text>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  option: { borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
  bar: { position: 'absolute', bottom: 0, left: 0, height: spacing.xs },
  content: { padding: 12 },
  label: { flex: 1 },
  ownLine: { flexBasis: '100%' },
});
