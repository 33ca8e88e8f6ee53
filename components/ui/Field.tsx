import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/constants/theme';
import { dotted } from '@/domain/dotted';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { Fact } from './Fact';
import { Row } from './Row';
import { useScrollIntoView } from './ScrollBody';
import { Text } from './Text';

export interface FieldTexts {
  label: string;
  error?: string;
  hint?: string;
  counter?: { used: number; max: number };
}

/** The error stands above the input, where neither the keyboard nor a footer can hide it. */
export function Field({
  label,
  error,
  hint,
  counter,
  children,
}: FieldTexts & { children: ReactNode }): ReactElement {
  useSpoken(error && dotted(label, error));
  const field = useScrollIntoView(error);

  return (
    <View ref={field} style={styles.field}>
      <Row spread>
        <Text variant="label" tone="quiet">
          {label}
        </Text>
        {counter && (
          <Text
            variant="caption"
            tone={counter.used > counter.max ? 'danger' : 'quiet'}
            style={styles.counter}
          >
            {`${counter.used}/${counter.max}`}
          </Text>
        )}
      </Row>
      {!!error && (
        <Row role="alert" accessible>
          <Fact icon="alert-circle" text={error} tone="danger" />
        </Row>
      )}
      {children}
      {!!hint && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  counter: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
