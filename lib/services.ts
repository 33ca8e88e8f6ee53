import type { Operator } from '@/domain/deployment';
import type { MediaStore, PushService } from '@/domain/services';
import type { Backend } from '@/lib/api/backend';
import type { Device } from '@/lib/device/types';
import type { TextSource } from '@/lib/i18n';

/** What an entry point hands to `startApp`. A feature whose service is absent says so or hides. */
export interface AppServices {
  backend: Backend | Promise<Backend>;
  /** A Cloud Function's address is this, a slash and its name. */
  functionsOrigin: string;
  device: Device;
  textsIn: TextSource;
  operator: Operator;
  /** For faults that nobody expected; refusals and a missing network are not reported. */
  reportFault(error: unknown): void;
  media?: Pick<MediaStore, 'upload' | 'uploadPdf' | 'ownerOf'>;
  push?: Pick<PushService, 'register' | 'onReceive'>;
}

let provided: AppServices | undefined;

export function provideServices(appServices: AppServices): void {
  provided = appServices;
}

export function services(): AppServices {
  if (!provided) throw new Error('The app was started without its services.');
  return provided;
}
