import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TextTone } from '@/constants/theme';
import type { IconName } from '@/constants/ui';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  icon: IconName;
  text: string;
  tone?: TextTone;
}

export function Fact({ icon, text, tone = 'quiet' }: Props): ReactElement {
  return (
    <Row style={styles.fact}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="small" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { flexShrink: 1, gap: 6 },
});
