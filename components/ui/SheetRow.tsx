import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

interface Props extends Omit<ComponentProps<typeof MenuRow>, 'onPress'> {
  children: (close: () => void) => ReactNode;
}

/** A menu row that opens a sheet of the same name. */
export function SheetRow({ children, ...row }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <MenuRow {...row} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={row.label} onClose={close}>
        {children(close)}
      </Sheet>
    </>
  );
}
