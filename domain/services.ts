/** The three services that an operator supplies. Tilia ships no vendor for any of them. */

import { SECOND } from './durations';

/** How long the server waits for each, before it counts as failed. */
export const SERVICE_DEADLINES = { sms: 12 * SECOND, push: 15 * SECOND, media: 20 * SECOND };

export interface SmsService {
  /** `phone` is in E.164 form, such as +41790000001. */
  send(phone: string, message: string): Promise<void>;
}

export interface PushDevice {
  token: string;
  platform: string;
}

export interface PushPayload {
  title: string;
  body: string;
  /** The route that a tap opens, such as /post/abc. */
  link: string;
  /** The same on every try of one push to one person, so that a service can drop a repeat. */
  id?: string;
  /** An alert: send it at once, and on Android in the channel `alerts`. */
  urgent?: boolean;
  /** When it is no longer worth delivering, in milliseconds since 1970. */
  expiresAt?: number;
}

export interface PushService {
  /** On the phone: this device's address. */
  register(): Promise<PushDevice>;
  /** On the phone: reports pushes that arrive while the app is open, until the result is called. */
  onReceive(listener: (payload: PushPayload) => void): () => void;
  /** On the server: delivers to the person's devices, and names the tokens that no longer work. */
  send(
    userId: string,
    payload: PushPayload,
    devices: PushDevice[],
  ): Promise<{ deadTokens: string[] }>;
}

export interface MediaFile {
  /** A JPEG on the device, or for `uploadPdf` a PDF. */
  uri: string;
  ownerId: string;
}

export interface MediaStore {
  /** On the phone: stores the file and returns its URL. */
  upload(file: MediaFile): Promise<string>;
  /** The same for a PDF. Without it, the app does not offer to attach any. */
  uploadPdf?(file: MediaFile): Promise<string>;
  /** On the server: removing a file that is already gone succeeds. */
  remove(url: string): Promise<void>;
  /** Whose file the URL is, or null when it is not this store's. */
  ownerOf(url: string): string | null;
}
