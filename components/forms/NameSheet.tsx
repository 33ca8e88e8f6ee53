import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useServerForm } from '@/hooks/forms/useServerForm';
import { FormText } from './FormText';

export interface NameSheetProps {
  title: string;
  name: string;
  onSave: (name: string) => Promise<void>;
  onSaved?: () => void;
  onClose: () => void;
}

interface Props extends NameSheetProps {
  schema: z.ZodType<{ name: string }, { name: string }>;
  label: string;
  hint?: string;
  limit: number;
}

/** Asks for a name and saves it. It is open for as long as it is rendered. */
export function NameSheet(props: Props): ReactElement {
  const { title, name, schema, onSave, onSaved, onClose, ...field } = props;
  const { t } = useTranslation();
  const form = useServerForm(schema, { name }, async (typed) => {
    await onSave(typed.name);
    onClose();
    onSaved?.();
  });
  return (
    <Sheet visible title={title} onClose={onClose}>
      <FormText
        {...field}
        autoFocus
        control={form.control}
        name="name"
        onSubmitEditing={form.submit}
      />
      <Button label={t('groups.save')} busy={form.busy} onPress={form.submit} />
    </Sheet>
  );
}
