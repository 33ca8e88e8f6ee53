import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { radius, typography } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { Field, type FieldTexts } from './Field';
import { inputColors } from './inputColors';
import { Pop } from './Pop';
import { Row } from './Row';
import { Text } from './Text';

const LENGTH = 6;

interface Props extends FieldTexts {
  value: string;
  onChangeText: (code: string) => void;
  onComplete: (code: string) => void;
}

/** One unseen input lies over the boxes, so pasting, SMS autofill and screen readers all work. */
export function CodeField({ value, onChangeText, onComplete, ...texts }: Props): ReactElement {
  const theme = useTheme();
  const [isFocused, setFocused] = useState(false);
  const activeBox = isFocused ? Math.min(value.length, LENGTH - 1) : undefined;

  function change(typed: string) {
    const code = typed.replace(/\D/g, '').slice(0, LENGTH);
    if (code === value) return;
    onChangeText(code);
    if (code.length === LENGTH) onComplete(code);
  }

  return (
    <Field {...texts}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: LENGTH }, (_, box) => (
            <View
              key={box}
              style={[
                styles.box,
                inputColors(theme, { isFocused: box === activeBox, error: texts.error }),
              ]}
            >
              {box < value.length && (
                <Pop fromScale={0.5}>
                  <Text variant="title" maxFontSizeMultiplier={1.5}>
                    {value[box]}
                  </Text>
                </Pop>
              )}
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={texts.label}
          value={value}
          onChangeText={change}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: 'transparent', fontSize: typography.body.fontSize },
});
