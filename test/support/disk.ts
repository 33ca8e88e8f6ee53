/** A phone's files in memory. While it `isFull`, files can only be removed. */
export function newDisk(entries = []) {
  const contents = new Map(entries);
  const disk = {
    contents,
    isFull: false,
    read: (path) => contents.get(path) ?? null,
    uriOf: (path) => path,
    keepPicture: (temporaryUri, path) => disk.write(path, temporaryUri),
    async write(path, text) {
      if (disk.isFull) throw new Error('No space left on device');
      contents.set(path, text);
    },
    async remove(path) {
      for (const each of contents.keys())
        if (`${each}/`.startsWith(`${path}/`)) contents.delete(each);
    },
  };
  return disk;
}
