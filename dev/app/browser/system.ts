export function shareText(message: string): Promise<void> {
  window.prompt('On a phone, this goes to the share sheet.', message);
  return Promise.resolve();
}

export function openSettings(): Promise<void> {
  window.alert('On a phone, this opens the system settings for Tilia.');
  return Promise.resolve();
}
