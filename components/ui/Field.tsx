import { useEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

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

export function Field({
  label,
  error,
  hint,
  counter,
  children,
}: FieldTexts & { children: ReactNode }): ReactElement {
  useEffect(() => {
    // iOS has no live regions.
    if (!error || Platform.OS !== 'ios') return;
    AccessibilityInfo.announceForAccessibilityWithOptions(error, { queue: true });
  }, [error]);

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
      {children}
      {!!error && (
        <Row role="alert" aria-live="assertive" accessible>
          <Fact icon="alert-circle" text={error} tone="danger" />
        </Row>
      )}
      {!!hint && !error && (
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
