import type { ReactElement } from 'react';

import type { ChoiceProps } from '@/components/ui/choice';
import { RadioChips } from '@/components/ui/RadioChips';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';

type Props<Value> = ChoiceProps<Value> & Pick<SheetProps, 'visible' | 'onClose'>;

export function ChoiceSheet<Value>({
  visible,
  onClose,
  onChange,
  ...choice
}: Props<Value>): ReactElement {
  function choose(value: Value): void {
    onChange(value);
    onClose();
  }
  return (
    <Sheet visible={visible} title={choice.label} onClose={onClose}>
      <RadioChips wrap {...choice} onChange={choose} />
    </Sheet>
  );
}
