import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/useAction';
import { goBack } from '@/lib/navigation';
import { confirm, type Question } from '@/lib/stores/dialog';

interface Props extends Pick<Question, 'title' | 'message' | 'confirmLabel'> {
  onRemove: () => Promise<void>;
}

/** Takes back what was imported, after a question, and leaves the screen. */
export function RemoveButton({ onRemove, ...question }: Props): ReactElement {
  const { run, busy } = useAction(onRemove);
  async function remove(): Promise<void> {
    if ((await confirm({ ...question, destructive: true })) && (await run())) goBack();
  }
  return (
    <IconButton
      icon="trash-outline"
      label={question.confirmLabel}
      disabled={busy}
      onPress={remove}
    />
  );
}
