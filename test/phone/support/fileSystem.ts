/** expo-file-system in memory. It refuses what the library's Swift and Kotlin code refuses. */
export const disk = new Map();

const FOLDER = Symbol('folder');

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get parentDirectory() {
    return new Directory(this.uri.replace(/\/[^/]*$/, ''));
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    for (const uri of disk.keys()) if (`${uri}/`.startsWith(`${this.uri}/`)) disk.delete(uri);
  }
}

export class Directory extends Entry {
  get exists() {
    return (
      disk.get(this.uri) === FOLDER || Object.values(Paths).some(({ uri }) => uri === this.uri)
    );
  }

  create() {
    if (this.exists) return;
    this.parentDirectory.create();
    disk.set(this.uri, FOLDER);
  }
}

export class File extends Entry {
  get exists() {
    return typeof disk.get(this.uri) === 'string';
  }

  textSync() {
    if (!this.exists) throw new Error(`${this.uri} does not exist.`);
    return disk.get(this.uri);
  }

  async bytes() {
    return Uint8Array.from(Buffer.from(this.textSync()));
  }

  write(text) {
    if (!this.parentDirectory.exists) throw new Error(`${this.uri} has no folder.`);
    disk.set(this.uri, text);
  }

  copy(target) {
    if (target.exists) throw new Error(`${target.uri} already exists.`);
    target.write(this.textSync());
  }

  move(target) {
    this.copy(target);
    this.delete();
    this.uri = target.uri;
  }
}

export const Paths = {
  document: new Directory('file:///documents'),
  cache: new Directory('file:///cache'),
};
