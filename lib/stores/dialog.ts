import { create } from 'zustand';
import { i18n } from '@/lib/i18n';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface DialogState {
  open: { question: Question; resolve: (isConfirmed: boolean) => void } | null;
  /** Set while the answered dialog is leaving the screen. */
  answer: boolean | null;
}

export const useDialogStore = create<DialogState>(() => ({ open: null, answer: null }));

export function answerDialog(answer: boolean): void {
  useDialogStore.setState({ answer });
}

/** Only once the dialog has left: until then, iOS can neither open nor close a sheet or picker. */
export function passAnswerOn(): void {
  const { open, answer } = useDialogStore.getState();
  if (answer === null) return;
  useDialogStore.setState({ open: null, answer: null });
  open?.resolve(answer);
}

/** Asks before going on. A question that is still open counts as cancelled. */
export function confirm(question: Question): Promise<boolean> {
  const { open, answer } = useDialogStore.getState();
  open?.resolve(answer ?? false);
  return new Promise((resolve) => {
    useDialogStore.setState({ open: { question, resolve }, answer: null });
  });
}

export function mayDiscardChanges(): Promise<boolean> {
  return confirm({
    title: i18n.t('unsaved.question'),
    message: i18n.t('unsaved.warning'),
    confirmLabel: i18n.t('unsaved.discard'),
    destructive: true,
  });
}

export function mayDiscardDraft(): Promise<boolean> {
  return confirm({
    title: i18n.t('drafts.discardQuestion'),
    message: i18n.t('drafts.discardWarning'),
    confirmLabel: i18n.t('drafts.discard'),
    destructive: true,
  });
}
