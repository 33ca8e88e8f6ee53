import { functionUrl } from '@/dev/addresses';
import { startEmulators, type EmulatorOptions } from './emulators';
import { startMediaServer } from './mediaServer';
import type { Sandbox } from './sandbox';
import { bundleDevServer } from './serverBundle';

interface BackendOptions extends Omit<EmulatorOptions, 'functions'> {
  /** Rebuilds the server when its source changes. */
  watch?: boolean;
}

/** The emulator fires no schedule by itself. This does what the scheduler would each minute. */
export async function runDueJobs(): Promise<void> {
  const response = await fetch(functionUrl('runDueJobs-0'), { method: 'POST' });
  if (!response.ok) throw new Error(`The scheduled jobs failed: ${await response.text()}`);
}

/** Everything that the app talks to: Auth, Firestore, the Cloud Functions and the media server. */
export async function startBackend(
  sandbox: Sandbox,
  { watch, ...options }: BackendOptions = {},
): Promise<void> {
  await startMediaServer(sandbox);
  await bundleDevServer(sandbox, { watch });
  await startEmulators(sandbox, { ...options, functions: true });
  // Takes the cold start now, so that the first real call does not.
  await fetch(functionUrl('devInbox'));
}
