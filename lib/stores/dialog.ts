import { create } from 'zustand';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogState {
  open: { question: Question; resolve: (isConfirmed: boolean) => void } | null;
}

export const useDialogStore = create<DialogState>(() => ({ open: null }));

export function answerDialog(isConfirmed: boolean): void {
  useDialogStore.getState().open?.resolve(isConfirmed);
  useDialogStore.setState({ open: null });
}

/** Asks before going on. A question that is still open counts as cancelled. */
export function confirm(question: Question): Promise<boolean> {
  answerDialog(false);
  return new Promise((resolve) => useDialogStore.setState({ open: { question, resolve } }));
}
