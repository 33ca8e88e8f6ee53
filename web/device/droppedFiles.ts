import type { FileTaker } from '@/lib/device/types';
import { i18n } from '@/lib/i18n';
import { showToast } from '@/lib/stores/toast';

const takers = new Set<FileTaker>();

export function takeDroppedFiles(taker: FileTaker): () => void {
  takers.add(taker);
  return () => takers.delete(taker);
}

/** Each file goes to the taker that names its type most exactly. */
function handOver(files: File[]): void {
  const inOrder = [...takers].sort((one, other) => other.type.length - one.type.length);
  const takerOf = (file: File) => inOrder.find(({ type }) => file.type.startsWith(type));

  for (const taker of inOrder) {
    const own = files.filter((file) => takerOf(file) === taker);
    if (own.length === 0) continue;
    taker.take(
      own.map((file) => ({
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type,
        size: file.size,
      })),
    );
  }
  const unwanted = files.find((file) => !takerOf(file));
  if (unwanted) showToast(i18n.t('desk.wrongFile', { name: unwanted.name }), 'danger');
}

const showTarget = (isShown: boolean) =>
  document.body.toggleAttribute('data-accepts-drop', isShown);

/** Also where nothing takes files, since the browser would leave Tilia to show one. */
function onDrag(event: DragEvent): void {
  if (!event.dataTransfer?.types.includes('Files')) return;
  event.preventDefault();
  showTarget(event.type === 'dragover' && takers.size > 0);
  if (event.type === 'drop') handOver([...event.dataTransfer.files]);
}

function onPaste(event: ClipboardEvent): void {
  if (!event.clipboardData) return;
  const { files, types } = event.clipboardData;
  // Word and Excel copy a picture of the text along with it.
  const isText = types.includes('text/plain') && types.includes('text/html');
  if (files.length === 0 || isText) return;
  event.preventDefault();
  handOver([...files]);
}

export function watchForFiles(): void {
  for (const type of ['dragover', 'dragleave', 'drop'] as const) addEventListener(type, onDrag);
  addEventListener('paste', onPaste);
}
