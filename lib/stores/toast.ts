import { create } from 'zustand';

import type { Tone } from '@/constants/theme';

const NOTICING_MS = 3000;
const READING_MS_PER_LETTER = 60;

export interface ToastMessage {
  message: string;
  tone: Tone;
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

/** Not the component's, which mounts anew whenever a sheet opens or closes. */
let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a short notice, in place of any earlier one. */
export function showToast(message: string, tone: Tone = 'primary'): void {
  useToastStore.setState({ toast: { message, tone } });
  clearTimeout(timer);
  const duration = NOTICING_MS + message.length * READING_MS_PER_LETTER;
  timer = setTimeout(() => hideToast(message), duration);
}

export function hideToast(message: string): void {
  if (useToastStore.getState().toast?.message === message) useToastStore.setState({ toast: null });
}
