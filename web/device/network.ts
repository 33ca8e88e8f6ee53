/** In Chromium NetInfo listens only to `navigator.connection`, which can miss the offline mode. */
export function followOfflineMode(): void {
  const { connection } = navigator as { connection?: EventTarget };
  for (const change of ['online', 'offline']) {
    window.addEventListener(change, () => connection?.dispatchEvent(new Event('change')));
  }
}
