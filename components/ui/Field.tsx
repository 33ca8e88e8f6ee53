import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { dotted } from '@/domain/dotted';
import { useSpoken } from '@/hooks/ui/useSpoken';
import { Column } from './Column';
import { Fact } from './Fact';
import { Row } from './Row';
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

  return (
    <Column gap="sm">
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
    </Column>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
