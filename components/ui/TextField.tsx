import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { radius, sizes, spacing, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { Field, type FieldTexts } from './Field';
import { inputColors } from './inputColors';

export interface TextFieldProps extends TextInputProps, FieldTexts {
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  counter,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const colors = { color: theme.text, ...inputColors(theme, { isFocused, error }) };

  return (
    <Field label={label} error={error} hint={hint} counter={counter}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        accessibilityHint={error}
        placeholderTextColor={theme.quiet}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline, colors, style]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 128, lineHeight: typography.body.lineHeight, textAlignVertical: 'top' },
});
