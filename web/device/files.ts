import { createStore, delMany, entries, promisifyRequest } from 'idb-keyval';
import type { FileStore } from '@/lib/device/types';
import { createQueue } from '@/lib/sync/queue';
import { decrypt, encrypt, type Encrypted } from './encryption';
import { tabs } from './tabs';
import type { Visit } from './visit';

type Content = string | Blob;

const isPlain = (stored: Content | Encrypted) =>
  typeof stored === 'string' || stored instanceof Blob;

/**
 * Files in IndexedDB, mirrored in each tab's memory because reads are synchronous. Unless they are
 * to outlast the visit, they are encrypted with its key: a page cannot clean up as it is closed.
 */
export async function openFiles(visit: Visit, outlastVisit: () => boolean): Promise<FileStore> {
  const disk = createStore('tilia', 'files');
  const inTurn = createQueue();
  /** Each file's text, or a picture's address in this page. */
  const mirror = new Map<string, string>();

  function show([path, content]: [string, Content]): void {
    mirror.set(path, typeof content === 'string' ? content : URL.createObjectURL(content));
  }

  function forget(paths: string[]): void {
    for (const path of paths) mirror.delete(path);
  }

  /** Transactions start in call order, however long encrypting takes, and wait for no earlier one. */
  function start(prepare: () => Promise<(store: IDBObjectStore) => void>): Promise<void> {
    return new Promise((resolve, reject) => {
      inTurn(async () => {
        const change = await prepare();
        disk('readwrite', (store) => {
          change(store);
          // Left to commit by itself, a write is lost if the page is being closed or reloaded.
          store.transaction.commit();
          return promisifyRequest(store.transaction);
        }).then(resolve, reject);
      }).catch(reject);
    });
  }

  function write(path: string, content: Content): Promise<void> {
    show([path, content]);
    tabs.tell('fileWritten', [path, content]);
    return start(async () => {
      const stored = outlastVisit() ? content : await encrypt(content, visit.key);
      return (store) => store.put(stored, path);
    });
  }

  function remove(path: string): Promise<void> {
    const paths = [...mirror.keys()].filter((each) => `${each}/`.startsWith(`${path}/`));
    forget(paths);
    tabs.tell('filesRemoved', paths);
    return start(async () => (store) => paths.forEach((each) => store.delete(each)));
  }

  async function keepPicture(uri: string, path: string): Promise<void> {
    await write(path, await (await fetch(uri)).blob());
  }

  tabs.listen('fileWritten', show);
  tabs.listen('filesRemoved', forget);
  const ofOtherVisits: string[] = [];
  for (const [path, stored] of await entries<string, Content | Encrypted>(disk)) {
    const content = isPlain(stored) ? stored : await decrypt(stored, visit.key);
    if (content === null) ofOtherVisits.push(path);
    else if (!mirror.has(path)) show([path, content]);
  }
  if (visit.isOnlyTab) await delMany(ofOtherVisits, disk);

  return {
    write,
    remove,
    read: (path) => mirror.get(path) ?? null,
    uriOf: (path) => mirror.get(path) ?? 'blob:missing',
    keepPicture,
    downloadPicture: keepPicture,
  };
}
