import { Image } from 'expo-image';
import { media } from '@/dev/app/phone/media';
import { files } from '@/lib/device/files';
import { phone } from '@/lib/device/phone';
import { secrets } from '@/lib/device/secrets';
import { shareFile } from '@/lib/device/sharing';
import { disk, File, Paths } from './support/fileSystem';
import { keychain, native } from './support/keychain';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  disk.clear();
  keychain.clear();
});

function killAppAt(owner, method, call) {
  const real = owner[method];
  const spy = jest.spyOn(owner, method).mockImplementation(function (...args) {
    if (spy.mock.calls.length === call) throw new Error('killed');
    return real.apply(this, args);
  });
}

describe('files', () => {
  test('writes land in call order, and a folder goes with all it holds', async () => {
    await Promise.all([files.write('a/b/c', 'one'), files.write('a/b/c', 'two')]);
    await files.write('ab', 'beside');
    expect(files.read('a/b/c')).toBe('two');

    await files.remove('a');
    await files.remove('never/there');
    expect([files.read('a/b/c'), files.read('ab')]).toEqual([null, 'beside']);
  });

  test.each([
    [1, 'old'],
    [2, 'new'],
  ])('a write cut off at its move %i leaves the %s text whole', async (move, text) => {
    await files.write('drafts', 'old');
    killAppAt(File.prototype, 'move', move);
    await expect(files.write('drafts', 'new')).rejects.toThrow('killed');
    expect(files.read('drafts')).toBe(text);

    await files.remove('drafts');
    expect(disk.size).toBe(0);
  });

  test('a kept picture outlasts the temporary one, and its upload names its owner', async () => {
    disk.set('file:///cache/picked.jpg', 'jpeg');
    await files.keepPicture('file:///cache/picked.jpg', 'draft/1.jpg');
    disk.delete('file:///cache/picked.jpg');

    const url = await media.upload({ uri: files.uriOf('draft/1.jpg'), ownerId: 'anna' });
    expect([disk.get(url), media.ownerOf(url)]).toEqual(['jpeg', 'anna']);
  });

  test('clearing the caches removes what was shared, picked and shown', async () => {
    const clearPictures = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
    await shareFile({ name: 'tilia.json', mimeType: 'application/json', text: 'all my data' });
    for (const folder of ['ImagePicker', 'ImageManipulator', 'DocumentPicker']) {
      const copy = new File(Paths.cache, folder, 'copy');
      copy.parentDirectory.create();
      copy.write('private');
    }
    await phone.clearCaches();
    expect([...disk.keys()]).toEqual([]);
    expect(clearPictures).toHaveBeenCalled();
  });
});

describe('secrets', () => {
  const KEY = 'firebase:authUser:key:[DEFAULT]';

  test('a long value under a key of Firebase’s comes back whole, and leaves nothing', async () => {
    const session = `x${'🌳'.repeat(2000)}\n`;
    await secrets.setItem(KEY, session);
    expect(await secrets.getItem(KEY)).toBe(session);

    await secrets.setItem(KEY, 'short');
    expect(await secrets.getItem(KEY)).toBe('short');

    await secrets.removeItem(KEY);
    expect([await secrets.getItem(KEY), keychain.size]).toEqual([null, 0]);
  });

  test('a write that is cut off leaves the old value', async () => {
    await secrets.setItem(KEY, 'a'.repeat(1200));
    killAppAt(native, 'setValueWithKeyAsync', 2);
    await expect(secrets.setItem(KEY, 'b'.repeat(1200))).rejects.toThrow('killed');
    expect(await secrets.getItem(KEY)).toBe('a'.repeat(1200));
  });
});
