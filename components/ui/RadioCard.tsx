import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '@/constants/theme';
import { Icon } from './Icon';
import { MenuCard } from './MenuCard';
import { RowTexts } from './RowTexts';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  hint?: string;
  selected: boolean;
  onPress: () => void;
  /** Shown in place of label and hint, which a screen reader still reads. */
  children?: ReactNode;
}

export function RadioCard({ label, hint, selected, onPress, children }: Props): ReactElement {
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
        {children ?? <RowTexts title={label} hint={hint} />}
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
