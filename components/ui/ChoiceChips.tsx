import type { ReactElement } from 'react';

import type { ChoiceProps } from './choice';
import { Field, type FieldTexts } from './Field';
import { RadioChips } from './RadioChips';

export function ChoiceChips<T>({
  error,
  hint,
  ...choice
}: ChoiceProps<T> & FieldTexts & { grow?: boolean }): ReactElement {
  return (
    <Field label={choice.label} error={error} hint={hint}>
      <RadioChips {...choice} wrap />
    </Field>
  );
}
