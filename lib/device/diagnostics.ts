import { captureException, init, type ErrorEvent } from '@sentry/react-native';

/**
 * Keeps what failed, where in the code, and on what kind of phone. It lists what may leave rather
 * than what may not, and an error's message is not on the list, since it can quote a resident.
 */
function diagnosticsOf(event: ErrorEvent): ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Returns the function that reports a fault. Without an address, nothing leaves the phone. */
export function startDiagnostics(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return console.error;
  init({
    dsn,
    sendDefaultPii: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    // Reports written by native code would not pass through `beforeSend`.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    beforeSend: diagnosticsOf,
  });
  return (error) => void captureException(error);
}
