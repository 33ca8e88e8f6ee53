import { create } from 'zustand';

import type { Tone } from '@/constants/theme';

export interface ToastMessage {
  message: string;
  tone: Tone;
}

export const useToastStore = create<{ toast: ToastMessage | null }>(() => ({ toast: null }));

/** Shows a short notice, in place of any earlier one. */
export function showToast(message: string, tone: Tone = 'primary'): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
