import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { MenuCard } from '@/components/ui/MenuCard';
import { RowTexts } from '@/components/ui/RowTexts';
import { Tappable } from '@/components/ui/Tappable';
import { spacing } from '@/constants/theme';

interface Props {
  label: string;
  hint?: string;
  selected: boolean;
  onPress: () => void;
}

export function ContactOption({ label, hint, selected, onPress }: Props): ReactElement {
  return (
    <MenuCard>
      <Tappable
        role="radio"
        label={label}
        details={hint}
        aria-checked={selected}
        onPress={onPress}
        style={styles.row}
      >
        <RowTexts title={label} hint={hint} />
        <Icon
          name={selected ? 'radio-button-on' : 'radio-button-off'}
          size={26}
          tone={selected ? 'primary' : 'quiet'}
        />
      </Tappable>
    </MenuCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
