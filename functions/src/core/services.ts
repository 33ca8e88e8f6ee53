import type { Operator } from '@/domain/deployment';
import type { MediaStore, PushService, SmsService } from '@/domain/services';

export interface SmsPolicy {
  /** ISO codes of the countries whose mobile numbers get a code. */
  countries: string[];
  perAddressHourly: number;
  perAddressDaily?: number;
  /** A quarter of it is kept for numbers that have an account. */
  totalDaily: number;
}

export const DEFAULT_SMS_POLICY: Required<SmsPolicy> = {
  countries: ['CH', 'LI'],
  // A village hall's Wi-Fi on launch evening is one address.
  perAddressHourly: 300,
  perAddressDaily: 400,
  totalDaily: 2000,
};

/** What an entry point hands to `createFunctions`. */
export interface ServerServices {
  now(): number;
  operator(): Operator;
  smsPolicy: SmsPolicy;
  /** The public address of an HTTP function, for calendar and website links. */
  functionUrl(name: string): string;
  /** A page that leads to the app in both stores. */
  downloadUrl?(): string | undefined;
  /** The origin of the browser build, if the operator hosts it. */
  webUrl?(): string | undefined;
  /** The secret behind the digests of phone numbers. It must stay out of the database. */
  digestKey(): string;
  sms?: SmsService;
  push?: Pick<PushService, 'send'>;
  media?: Pick<MediaStore, 'remove' | 'ownerOf'>;
}

export interface Context {
  services: ServerServices;
  now: number;
}
