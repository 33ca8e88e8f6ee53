import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useAction } from '@/hooks/actions/useAction';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import type { Question } from '@/lib/stores/dialog';

interface Props extends Pick<Question, 'title' | 'message' | 'confirmLabel'> {
  onRemove: () => Promise<void>;
}

/** Takes back what was imported, after a question, and leaves the screen. */
export function RemoveButton({ onRemove, ...question }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const remove = () => onRemove().then(closeScreen);
  const { run, busy } = useAction(remove, { ...question, destructive: true });
  return (
    <IconButton icon="trash-outline" label={question.confirmLabel} disabled={busy} onPress={run} />
  );
}
