import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { problemText } from '@/lib/failures';

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
}

/** One field of a form, as the props that a switch, a choice or a moment takes. */
export function useField<Form extends FieldValues, Name extends FieldPath<Form>>(
  control: Control<Form, unknown, FieldValues>,
  name: Name,
): Field<FieldPathValue<Form, Name>> {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: problemText(fieldState.error) };
}
