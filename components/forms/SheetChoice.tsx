import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ChoiceProps } from '@/components/ui/choice';
import { Field } from '@/components/ui/Field';
import { RadioChips } from '@/components/ui/RadioChips';
import { Sheet } from '@/components/ui/Sheet';

/** A choice among more options than a form has room for. */
export function SheetChoice<Value>({ onChange, ...choice }: ChoiceProps<Value>): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const chosen = choice.options.find((option) => option.value === choice.value);

  function choose(value: Value): void {
    onChange(value);
    setOpen(false);
  }

  return (
    <Field label={choice.label}>
      <Button
        variant="secondary"
        icon="chevron-down"
        label={chosen?.label ?? choice.label}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={choice.label} onClose={() => setOpen(false)}>
        <RadioChips wrap {...choice} onChange={choose} />
      </Sheet>
    </Field>
  );
}
