import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { DEMO_LOGINS } from '@/dev/demo/logins';
import { useTheme } from '@/hooks/ui/useTheme';
import type { DevMachine } from '../machine';
import { useNewestCode } from './useNewestCode';

export function SignInPanel({ machine }: { machine: DevMachine }): ReactElement {
  const backgroundColor = useTheme().tones.neutral.tint;
  const sent = useNewestCode(machine);
  const [open, setOpen] = useState(false);

  return (
    <View role="complementary" aria-label="Development" style={{ backgroundColor }}>
      <View style={styles.column}>
        <Row spread>
          <Text variant="caption" tone="neutral">
            {sent ? `SMS to ${sent.to}: ` : 'No SMS yet'}
            <Text variant="small" bold selectable>
              {sent?.code}
            </Text>
          </Text>
          <Tappable
            label="Test logins"
            aria-expanded={open}
            onPress={() => setOpen(!open)}
            style={styles.toggle}
          >
            <Text variant="caption" bold>
              Test logins
            </Text>
            <Icon name={open ? 'chevron-down' : 'chevron-up'} size={14} />
          </Tappable>
        </Row>
        {open &&
          DEMO_LOGINS.map(({ name, phone, note }) => (
            <Row key={phone} spread style={styles.login}>
              <Text variant="caption" tone="neutral">{`${name}, ${note}`}</Text>
              <Text variant="caption" bold selectable style={styles.phone}>
                {phone}
              </Text>
            </Row>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    paddingHorizontal: spacing.sm,
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  login: { paddingBottom: spacing.sm },
  phone: { flexShrink: 0 },
});
