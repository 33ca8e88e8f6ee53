import type { ComponentType } from 'react';

/** The app's private files. Paths are relative, with `/` between folders. */
export interface FileStore {
  /** Synchronous, so that a screen's first frame can come from the cache. */
  read(path: string): string | null;
  /** Replaces the file whole or not at all, creating its folders. Writes land in call order. */
  write(path: string, text: string): Promise<void>;
  /** Removes a file, or a folder with all it holds. A missing one is fine. */
  remove(path: string): Promise<void>;
  /** Copies a temporary picture or PDF to `path`, where it outlasts a restart. */
  keepPicture(temporaryUri: string, path: string): Promise<void>;
  downloadPicture(url: string, path: string): Promise<void>;
  /** Where a kept picture is now. Never store this: iOS moves the app's folder on every update. */
  uriOf(path: string): string;
}

export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: 'text/calendar' | 'text/csv' | 'application/json';
  text: string;
}

export interface JpegOptions {
  /** A larger picture is shrunk to this many pixels. */
  longestSide: number;
  /** From 0 to 1. */
  quality: number;
}

export type PermissionState = 'granted' | 'refused' | 'unasked';

export interface DeviceNotifications {
  /** Creates or renames Android's channels. A push names one by its key. */
  setChannels(names: { alerts: string; default: string }): Promise<void>;
  permission(): Promise<PermissionState>;
  askPermission(): Promise<PermissionState>;
  /** Reports the link of each tapped notification, the one that started the app included. */
  onTap(listener: (link: string) => void): () => void;
}

export interface MomentPickerProps {
  mode: 'date' | 'time';
  label: string;
  /** Milliseconds since 1970, shown and picked in `timeZone`. */
  value: number;
  /** Nothing is chosen yet, and `value` is only where the picker opens. */
  isEmpty?: boolean;
  /** The value in the reader's words, for pickers that open from a button. */
  valueText: string;
  timeZone: string;
  onChange: (value: number) => void;
}

export interface KeyboardMeterProps {
  /** How far the keyboard reaches above the navigation bar, or 0 when it is closed. */
  onHeight: (height: number) => void;
}

export interface DroppedFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export interface FileTaker {
  /** The start of a MIME type, such as `image/`. */
  type: string;
  take(files: DroppedFile[]): void;
}

/** A browser can run the app several times at once, on the same files. */
export interface BrowserTabs {
  /** Reaches the other tabs, in the order told. */
  tell(topic: string, message?: unknown): void;
  listen<Message>(topic: string, listener: (message: Message) => void): void;
  /** One tab leads at a time: the one that was used last. */
  isLeading(): boolean;
  onLead(listener: () => void): void;
  reload(): void;
}

/** What the app needs of the device it runs on. */
export interface Device {
  files: FileStore;
  notifications: DeviceNotifications;
  shareFile(file: SharedFile): Promise<void>;
  shareText(message: string): Promise<void>;
  printPage(html: string): Promise<void>;
  /** Removes the system's copies of shared files and of pictures that were shown. */
  clearCaches(): Promise<void>;
  /** The text of a file from the document picker. */
  readPickedFile(uri: string): Promise<string>;
  /** A picked file's size and first bytes, without reading the rest. */
  peekFile(uri: string, length: number): Promise<{ start: Uint8Array; size: number }>;
  /** Makes a temporary JPEG that is upright and has none of the picture's tags, such as its position. */
  redrawPicture(uri: string, options: JpegOptions): Promise<string>;
  openSettings(): Promise<void>;
  MomentPicker: ComponentType<MomentPickerProps>;
  /** An empty view that follows Android's keyboard in its own window. Expo Go has none. */
  KeyboardMeter?: ComponentType<KeyboardMeterProps>;

  // Only a browser has the rest.
  tabs?: BrowserTabs;
  showUnread?(count: number): void;
  /** Until the result is called, closing or reloading the page asks first. */
  askBeforeClosing?(): () => void;
  /** Hands over dropped and pasted files, until the result is called. */
  takeDroppedFiles?(taker: FileTaker): () => void;
  /** On a device that others may use, the sign-in and the files outlast closing the app only by choice. */
  setStaysSignedIn?(stays: boolean): Promise<void>;
}
