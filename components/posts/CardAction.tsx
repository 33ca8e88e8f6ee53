import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { Action, IconName } from '@/constants/ui';

interface Props extends Action {
  icon: IconName;
  /** Only for an action that toggles. */
  checked?: boolean;
}

/** A light control at the foot of a card. */
export function CardAction({ icon, label, details, checked, onPress }: Props): ReactElement {
  const tone = checked ? 'pink' : 'quiet';
  return (
    <Tappable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      label={label}
      details={details}
      onPress={() => onPress()}
      style={styles.action}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="small" tone={tone} bold>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
