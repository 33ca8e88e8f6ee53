import { createStore, delMany, entries, promisifyRequest } from 'idb-keyval';

import type { FileStore } from '@/lib/device/types';

/** A file's text, or a picture's address in this page. */
function readable(content: string | Blob): string {
  return typeof content === 'string' ? content : URL.createObjectURL(content);
}

/** Files in IndexedDB, mirrored in memory because reads are synchronous. */
export async function openFiles(): Promise<FileStore> {
  const disk = createStore('tilia', 'files');
  const stored = await entries<string, string | Blob>(disk);
  const mirror = new Map(stored.map(([path, content]) => [path, readable(content)]));

  function write(path: string, content: string | Blob): Promise<void> {
    mirror.set(path, readable(content));
    return disk('readwrite', (store) => {
      store.put(content, path);
      // Left to commit by itself, a write is lost if the page is being closed or reloaded.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });
  }

  async function keepPicture(uri: string, path: string): Promise<void> {
    await write(path, await (await fetch(uri)).blob());
  }

  return {
    write,
    read: (path) => mirror.get(path) ?? null,
    uriOf: (path) => mirror.get(path) ?? 'blob:missing',
    keepPicture,
    downloadPicture: keepPicture,
    remove(path) {
      const paths = [...mirror.keys()].filter((each) => `${each}/`.startsWith(`${path}/`));
      for (const each of paths) mirror.delete(each);
      return delMany(paths, disk);
    },
  };
}
