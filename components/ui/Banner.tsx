import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, sizes, spacing, type Tone } from '@/constants/theme';
import type { Action, IconName } from '@/constants/ui';
import { useIsCramped } from '@/hooks/ui/useIsCramped';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { useTheme } from '@/hooks/ui/useTheme';
import { Column } from './Column';
import { Decoration } from './Decoration';
import { Icon } from './Icon';
import { Row } from './Row';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: IconName;
  title: string;
  hint?: string;
  action?: Action;
}

export function Banner({ tone, icon, title, hint, action }: Props): ReactElement {
  const theme = useTheme();
  const isCramped = useIsCramped();
  useSpoken(title);
  return (
    <Row wrap style={[styles.banner, { backgroundColor: theme.tones[tone].tint }]}>
      <Row role="status" style={[styles.message, isCramped && styles.wholeLine]}>
        <Decoration>
          <Icon name={icon} size={22} tone={tone} />
        </Decoration>
        <Column grow>
          <Text variant="small" tone={tone} bold>
            {title}
          </Text>
          {!!hint && <Text variant="small">{hint}</Text>}
        </Column>
      </Row>
      {action && (
        <Tappable
          label={action.label}
          details={title}
          onPress={() => action.onPress()}
          style={[styles.action, { backgroundColor: theme.surface }]}
        >
          <Text variant="small" tone={tone} bold centered>
            {action.label}
          </Text>
        </Tappable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    minHeight: sizes.target,
    padding: 12,
    borderRadius: radius.lg,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 12 },
  wholeLine: { flexBasis: '100%' },
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
  },
});
