import type { PushPayload } from '@/domain/services';
import type { SignUpAnswers } from '@/lib/stores/signUp';

/**
 * What a phone or its owner would tell the app. A test or the console says it instead:
 * `dispatchEvent(new CustomEvent('tilia:tap', { detail: '/post/abc' }))`.
 */
interface SystemEvents {
  'tilia:tap': string;
  'tilia:push': PushPayload;
  'tilia:answers': Partial<SignUpAnswers>;
}

export function onSystemEvent<Name extends keyof SystemEvents>(
  name: Name,
  listener: (detail: SystemEvents[Name]) => void,
): () => void {
  const report = (event: Event) => listener((event as CustomEvent<SystemEvents[Name]>).detail);
  window.addEventListener(name, report);
  return () => window.removeEventListener(name, report);
}
