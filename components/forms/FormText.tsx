import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { lengthOf, tidy, tidyLine } from '@/domain/text';
import { problemText } from '@/lib/failures';

/** The counter appears once this share of the limit is used. */
const COUNTER_FROM = 0.7;

interface Props<Form extends FieldValues> extends TextFieldProps {
  control: Control<Form, unknown, FieldValues>;
  name: FieldPathByValue<Form, string>;
  limit?: number;
}

export function FormText<Form extends FieldValues>({
  control,
  name,
  limit,
  ...input
}: Props<Form>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const used = lengthOf((input.multiline ? tidy : tidyLine)(value));
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={problemText(fieldState.error)}
      counter={limit && used >= limit * COUNTER_FROM ? { used, max: limit } : undefined}
    />
  );
}
