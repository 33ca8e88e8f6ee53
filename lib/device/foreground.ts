import { AppState } from 'react-native';

/** Reports each return to the app and how long it was away, until the result is called. */
export function onReturn(listener: (absence: number) => void): () => void {
  let leftAt: number | undefined;
  const subscription = AppState.addEventListener('change', (state) => {
    leftAt ??= Date.now();
    if (state !== 'active') return;
    listener(Date.now() - leftAt);
    leftAt = undefined;
  });
  return () => subscription.remove();
}

/** Reports each time the app leaves the foreground, after which the system may end it unannounced. */
export function onLeave(listener: () => void): void {
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') listener();
  });
}
