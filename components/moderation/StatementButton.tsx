import { useState, type ReactElement } from 'react';
import { FormText } from '@/components/forms/FormText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { MODERATION_LIMITS } from '@/domain/moderation/calls';
import { statementForm } from '@/domain/moderation/forms';
import { useServerForm } from '@/hooks/forms/useServerForm';

interface Props {
  label: string;
  variant?: 'danger';
  field: { label: string; hint: string };
  initialText?: string;
  sendLabel?: string;
  onSend: (text: string) => Promise<void>;
}

/** A button that first asks for a few words, in a sheet. Closing the sheet keeps what was typed. */
export function StatementButton(props: Props): ReactElement {
  const { label, variant, field, initialText = '', sendLabel = label, onSend } = props;
  const [isOpen, setOpen] = useState(false);
  const { control, submit, busy } = useServerForm(
    statementForm,
    { text: initialText },
    async ({ text }) => {
      await onSend(text);
      setOpen(false);
    },
  );
  return (
    <>
      <Button label={label} variant={variant} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={label} onClose={() => setOpen(false)}>
        <FormText
          {...field}
          control={control}
          name="text"
          limit={MODERATION_LIMITS.text}
          multiline
          autoFocus
        />
        <Button label={sendLabel} variant={variant} busy={busy} onPress={submit} />
      </Sheet>
    </>
  );
}
