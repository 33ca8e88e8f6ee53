import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { mayDiscardChanges } from '@/lib/stores/dialog';
import { FormText } from './FormText';

export interface TextSheetProps {
  title: string;
  value: string;
  onSave: (text: string) => Promise<unknown>;
  onSaved?: () => void;
  onClose: () => void;
}

interface Props extends TextSheetProps {
  /** It has one field, under the name by which the server's refusals know it. */
  schema: z.ZodObject<Record<string, z.ZodString>>;
  label: string;
  hint?: string;
  limit: number;
  multiline?: boolean;
}

/** Asks for one text and saves it. It is open for as long as it is rendered. */
export function TextSheet(props: Props): ReactElement {
  const { title, value, schema, onSave, onSaved, onClose, ...field } = props;
  const { t } = useTranslation();
  const [name = ''] = Object.keys(schema.shape);
  const { control, submit, busy } = useServerForm(schema, { [name]: value }, async (typed) => {
    await onSave(typed[name] ?? '');
    onClose();
    onSaved?.();
  });
  const { isDirty } = useFormState({ control });

  async function close(): Promise<void> {
    if (!isDirty || (await mayDiscardChanges())) onClose();
  }

  return (
    <Sheet visible title={title} onClose={close}>
      <FormText
        {...field}
        autoFocus
        control={control}
        name={name}
        onSubmitEditing={field.multiline ? undefined : submit}
      />
      <Button label={t('composer.save')} busy={busy} onPress={submit} />
    </Sheet>
  );
}
