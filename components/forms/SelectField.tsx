import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ChoiceProps, Option } from '@/components/ui/choice';
import { Column } from '@/components/ui/Column';
import { Field, type FieldTexts } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { inputColors } from '@/components/ui/inputColors';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { radius, sizes, spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { useTheme } from '@/hooks/ui/useTheme';
import { ChoiceSheet } from './ChoiceSheet';

/** A field for a choice among more options than a form has room for. */
export function SelectField<Value>({
  error,
  ...choice
}: ChoiceProps<Value> & Pick<FieldTexts, 'error'>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);
  return (
    <Field label={choice.label} error={error}>
      <SelectButton
        label={choice.label}
        chosen={chosen}
        isOpen={isOpen}
        onPress={() => setOpen(true)}
      />
      <ChoiceSheet {...choice} visible={isOpen} onClose={() => setOpen(false)} />
    </Field>
  );
}

interface ButtonProps {
  label: string;
  chosen: Option<unknown> | undefined;
  isOpen: boolean;
  onPress: () => void;
}

/** Shows what is chosen, and opens the sheet in which to change it. */
export function SelectButton({ label, chosen, isOpen, onPress }: ButtonProps): ReactElement {
  const colors = inputColors(useTheme(), { isFocused: isOpen });
  return (
    <Tappable label={dotted(label, chosen?.label)} onPress={onPress} style={[styles.field, colors]}>
      {chosen?.icon && <Icon name={chosen.icon} tone="primary" />}
      <Column grow>
        <Text>{chosen?.label}</Text>
      </Column>
      <Icon name="chevron-down" tone="quiet" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
});
