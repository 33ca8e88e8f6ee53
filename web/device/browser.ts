import { lazyComponent } from '@/components/ui/lazyComponent';
import type { Device, DeviceNotifications, JpegOptions, SharedFile } from '@/lib/device/types';
import { copyText } from '@/lib/share';
import { takeDroppedFiles } from './droppedFiles';
import { showUnread } from './page';
import { tabs } from './tabs';

/** A browser gets no pushes. The tab's title shows what is unread. */
const notifications: DeviceNotifications = {
  setChannels: async () => {},
  permission: async () => 'refused',
  askPermission: async () => 'refused',
  onTap: () => () => {},
};

/** `openBrowser` adds the files, which take a moment to open. */
export const browser = {
  notifications,
  shareFile,
  printPage,
  shareText: async (message) => copyText(message),
  // A page can reach neither the browser's caches nor its settings.
  clearCaches: async () => {},
  openSettings: async () => {},
  readPickedFile,
  async peekFile(uri, length) {
    const file = await (await fetch(uri)).blob();
    return { start: new Uint8Array(await file.slice(0, length).arrayBuffer()), size: file.size };
  },
  redrawPicture,
  MomentPicker: lazyComponent(async () => (await import('./MomentPicker')).MomentPicker),
  tabs,
  showUnread,
  askBeforeClosing,
  takeDroppedFiles,
} satisfies Partial<Device>;

/** The page gets a frame of its own, in which no script runs. */
async function printPage(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.addEventListener('load', () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  });
  document.body.append(frame);
}

function askBeforeClosing(): () => void {
  const ask = (event: Event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}

/** A download takes the place of the share sheet. */
async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
}

async function readPickedFile(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}

/** Not through expo-image-manipulator, which in a browser shrinks pixel by pixel and takes seconds. */
async function redrawPicture(uri: string, { longestSide, quality }: JpegOptions): Promise<string> {
  const original = Object.assign(new Image(), { src: uri });
  await original.decode();
  const scale = Math.min(1, longestSide / Math.max(original.width, original.height));
  const scaled = (length: number): number => Math.max(1, Math.round(scale * length));
  const canvas = new OffscreenCanvas(scaled(original.width), scaled(original.height));
  const context = canvas.getContext('2d')!;
  // In a JPEG, what is transparent would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
}
