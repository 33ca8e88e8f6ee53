import type { PropsWithChildren, ReactElement } from 'react';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { ChipRow } from './ChipRow';
import type { ChoiceProps } from './choice';
import { RadioChips } from './RadioChips';

export function FilterChips<T>({
  children,
  ...choice
}: PropsWithChildren<ChoiceProps<T>>): ReactElement {
  const isWide = useIsWide();
  return (
    <ChipRow>
      <RadioChips {...choice} wrap={isWide} />
      {children}
    </ChipRow>
  );
}
