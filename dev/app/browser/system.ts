import type { SharedFile } from '@/lib/device/types';

/** A download takes the place of the share sheet. */
export function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  return Promise.resolve();
}

export function shareText(message: string): Promise<void> {
  window.prompt('On a phone, this goes to the share sheet.', message);
  return Promise.resolve();
}

/** Downloads and the picture cache are the browser's own. */
export async function clearCaches(): Promise<void> {}

export function openSettings(): Promise<void> {
  window.alert('On a phone, this opens the system settings for Tilia.');
  return Promise.resolve();
}

export async function readPickedFile(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}
