import { Directory, File, Paths } from 'expo-file-system';

import type { Device, FileStore } from './types';

// A move cannot overwrite, so replacing a file takes steps between which the app may be killed.
// The new text is `.partial` while it is written, and `.ready` until the old file has made way.
const PARTIAL = '.partial';
const READY = '.ready';

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

export function discard(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function vacate(path: string): File {
  const file = fileAt(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  discard(file);
  return file;
}

function finishReplacing(path: string): void {
  const ready = fileAt(path + READY);
  if (ready.exists) ready.move(vacate(path));
}

export const files: FileStore = {
  read(path) {
    finishReplacing(path);
    const file = fileAt(path);
    return file.exists ? file.textSync() : null;
  },

  async write(path, text) {
    finishReplacing(path);
    const partial = vacate(path + PARTIAL);
    partial.write(text);
    partial.move(fileAt(path + READY));
    finishReplacing(path);
  },

  async remove(path) {
    for (const suffix of [PARTIAL, READY, '']) discard(fileAt(path + suffix));
    discard(new Directory(Paths.document, path));
  },

  async keepPicture(temporaryUri, path) {
    new File(temporaryUri).copy(vacate(path));
  },

  async downloadPicture(url, path) {
    await File.downloadFileAsync(url, vacate(path));
  },

  uriOf: (path) => fileAt(path).uri,
};

/** The picker has copied the file into the app's cache, where it need not stay. */
export function readPickedFile(uri: string): Promise<string> {
  const copy = new File(uri);
  // On iOS, `text()` guesses the encoding or throws. This marks what is not UTF-8, as Android does.
  return copy
    .bytes()
    .then((bytes) => new TextDecoder().decode(bytes))
    .finally(() => discard(copy));
}

export const peekFile: Device['peekFile'] = async (uri, length) => {
  const file = new File(uri);
  const handle = file.open();
  try {
    return { start: handle.readBytes(Math.min(length, file.size)), size: file.size };
  } finally {
    handle.close();
  }
};
