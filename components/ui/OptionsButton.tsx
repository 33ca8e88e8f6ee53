import { useState, type ReactElement } from 'react';
import type { Action, MenuAction } from '@/constants/ui';
import { ActionSheet } from './ActionSheet';
import { IconButton } from './IconButton';

interface Props extends Omit<Action, 'onPress'> {
  actions: MenuAction[];
}

/** The three dots that open a sheet of actions, where there are any. */
export function OptionsButton({ label, details, actions }: Props): ReactElement | null {
  const [isOpen, setOpen] = useState(false);
  if (actions.length === 0) return null;
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={label}
        details={details}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={label}
        actions={actions}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
